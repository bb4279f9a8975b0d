import type { Instant } from '@installbay/domain/days';
import { can } from '@installbay/domain/permissions';
import { roleSchema } from '@installbay/domain/staff/schemas';
import type { RoleSummary } from '@installbay/domain/staff/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  Notice,
  PendingScreen,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { staffService } from '@/services/staff.service';
import { OwnAccessNotice } from '../OwnAccessNotice';
import { DeleteRoleButton } from './DeleteRoleButton';
import { PermissionChecklist } from './PermissionChecklist';

export function NewRoleScreen(): ReactElement {
  return <RoleForm />;
}

export function RoleScreen({ route }: ScreenProps<'Role'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(staffService.getRole, route.params.id);
  return read.data ? (
    <RoleForm role={read.data} savedAt={read.savedAt} />
  ) : (
    <PendingScreen
      title={t('staff.roles.edit')}
      read={read}
      shape={[1, 2, 3]}
    />
  );
}

interface Props {
  role?: RoleSummary;
  savedAt?: Instant | null;
}

function RoleForm({ role, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const stack = useStack();
  const isOwn = useSession().role.id === role?.id;
  const form = useForm({
    draftName: `role/${role?.id ?? 'new'}`,
    initialValues: {
      name: role?.name ?? '',
      permissions: role?.permissions ?? [],
    },
    schema: roleSchema,
    endpoint: staffService.saveRole,
    toRequest: input => ({ ...input, id: role?.id, isOwn }),
    onSaved() {
      toast(t('staff.roles.saved'));
      stack.goBack();
    },
  });

  function leaveDeletedRole(): void {
    form.finish();
    toast(t('staff.roles.deleted'));
    stack.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(role ? 'staff.roles.edit' : 'staff.roles.new')}
      subtitle={role && t('staff.roles.holders', { count: role.staffCount })}
      actions={
        role && <DeleteRoleButton role={role} onDeleted={leaveDeletedRole} />
      }
      savedAt={savedAt}
      submit={{ label: t('staff.roles.save'), icon: CircleCheck }}
    >
      <Card>
        <TextField {...form.field('name')} label={t('staff.roles.name')} />
      </Card>
      <Notice tone="neutral" title={t('staff.roles.needsHint')} />
      <PermissionChecklist {...form.field('permissions')} />
      {isOwn && !can(form.values, 'staff.admin') && <OwnAccessNotice />}
    </FormScreen>
  );
}
