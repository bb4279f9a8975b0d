import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, type Choice } from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { staffService } from '@/services/staff.service';
import { dotted } from '@/utils/dotted';
import { useRoleAreas } from './useRoleAreas';

interface Props extends FieldBinding<Choice | null> {
  onClose(): void;
}

export function RoleChoices({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const areaNamesOf = useRoleAreas();
  const search = useSearch();
  const roles = useList(staffService.listRoles, { q: search.query });
  return (
    <PickerSheet
      title={t('staff.role')}
      search={search}
      searchHint={t('staff.roles.name')}
      list={roles}
      pickedId={value?.id}
      empty={{
        icon: ShieldCheck,
        title: t('staff.roles.empty'),
        message: t('staff.roles.menuHint'),
      }}
      describe={role => ({
        icon: ShieldCheck,
        title: role.name,
        subtitle: dotted(...areaNamesOf(role)),
      })}
      onPick={({ id, name }) => onChange({ id, name })}
      onClose={onClose}
    />
  );
}
