import { PERMISSIONS } from '@installbay/domain/permissions';
import type { RoleSummary } from '@installbay/domain/staff/types';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Glyph,
  Header,
  IconTile,
  PagedList,
  Pill,
  Row,
  SavedDataBanner,
  Screen,
  Text,
} from '@/components';
import { useList } from '@/hooks/useList';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { staffService } from '@/services/staff.service';
import { dotted } from '@/utils/dotted';
import { useRoleAreas } from './useRoleAreas';

export function RoleListScreen({
  navigation,
}: ScreenProps<'RoleList'>): ReactElement {
  const { t } = useTranslation();
  const roles = useList(staffService.listRoles, {});
  return (
    <Screen>
      <Header
        title={t('staff.roles.title')}
        subtitle={t('staff.roles.menuHint')}
      />
      <SavedDataBanner savedAt={roles.savedAt} />
      <PagedList
        list={roles}
        layout="cards"
        renderItem={role => <RoleCard role={role} />}
        empty={{
          icon: ShieldCheck,
          title: t('staff.roles.empty'),
          message: t('staff.roles.menuHint'),
        }}
        add={{
          label: t('staff.roles.add'),
          onPress: () => navigation.push('NewRole'),
        }}
      />
    </Screen>
  );
}

function RoleCard({ role }: { role: RoleSummary }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const areaNames = useRoleAreas()(role);
  return (
    <Card onPress={() => stack.push('Role', { id: role.id })}>
      <Row>
        <IconTile icon={ShieldCheck} tone="accent" />
        <Column gap="hair" grows>
          <Text variant="heading" numberOfLines={2}>
            {role.name}
          </Text>
          <Text variant="secondary">
            {dotted(
              t('staff.roles.holders', { count: role.staffCount }),
              t('staff.roles.permissionCount', {
                held: role.permissions.length,
                all: PERMISSIONS.length,
              }),
            )}
          </Text>
        </Column>
        <Glyph icon={ChevronRight} color="inputEdge" />
      </Row>
      {areaNames.length > 0 && (
        <Row gap="tight" wraps>
          {areaNames.map(name => (
            <Pill key={name} label={name} />
          ))}
        </Row>
      )}
    </Card>
  );
}
