import {
  PERMISSION_AREAS,
  permissionsIn,
  togglePermission,
  type Permission,
} from '@installbay/domain/permissions';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Glyph,
  RowGroup,
  SectionTitle,
  Text,
  Touchable,
} from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { colors, sizes, spacing } from '@/theme';

export function PermissionChecklist({
  value,
  onChange,
}: FieldBinding<Permission[]>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {PERMISSION_AREAS.map(area => (
        <Fragment key={area}>
          <SectionTitle title={t(`staff.areas.${area}`)} />
          <RowGroup>
            {permissionsIn(area).map(permission => (
              <PermissionRow
                key={permission}
                permission={permission}
                isTicked={value.includes(permission)}
                onPress={() => onChange(togglePermission(value, permission))}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

interface RowProps {
  permission: Permission;
  isTicked: boolean;
  onPress(): void;
}

function PermissionRow({
  permission,
  isTicked,
  onPress,
}: RowProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`staff.permissions.${permission}.label`);
  const hint = t(`staff.permissions.${permission}.hint`);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.row}
    >
      <Column gap="hair" grows>
        <Text variant="heading">{label}</Text>
        <Text variant="secondary">{hint}</Text>
      </Column>
      <View style={[styles.box, isTicked && styles.ticked]}>
        {isTicked && <Glyph icon={Check} color="onBrand" size={18} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    minHeight: sizes.target,
    paddingVertical: spacing.between,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputEdge,
    borderRadius: 8,
  },
  ticked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
