import type { Instant } from '@installbay/domain/days';
import type { StaffDetail } from '@installbay/domain/staff/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  PendingScreen,
  SectionTitle,
  SwitchRow,
} from '@/components';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { staffService } from '@/services/staff.service';
import { OwnAccessNotice } from '../OwnAccessNotice';
import { ScheduledJobs } from '../ScheduledJobs';
import { PersonFields, RateFields } from './StaffFields';
import { useStaffForm } from './useStaffForm';

export function NewStaffMemberScreen({
  navigation,
}: ScreenProps<'NewStaffMember'>): ReactElement {
  const { t } = useTranslation();
  const form = useStaffForm(null, person =>
    navigation.replace('OneTimePassword', { person }),
  );
  return (
    <FormScreen
      form={form}
      title={t('staff.new')}
      submit={{ label: t('staff.add'), icon: UserPlus }}
    >
      <PersonFields form={form} />
      <RateFields form={form} />
    </FormScreen>
  );
}

export function EditStaffMemberScreen({
  route,
}: ScreenProps<'EditStaffMember'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(staffService.getStaffMember, route.params.id);
  return read.data ? (
    <EditForm person={read.data} savedAt={read.savedAt} />
  ) : (
    <PendingScreen title={t('staff.edit')} read={read} />
  );
}

interface EditFormProps {
  person: StaffDetail;
  savedAt: Instant | null;
}

function EditForm({ person, savedAt }: EditFormProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const stack = useStack();
  const isOwn = useSession().staff.id === person.id;
  const form = useStaffForm(person, ({ name }) => {
    toast(t('staff.saved', { name }));
    stack.goBack();
  });
  const { active, role } = form.values;

  return (
    <FormScreen
      form={form}
      title={t('staff.edit')}
      subtitle={person.name}
      savedAt={savedAt}
      submit={{ label: t('common.save'), icon: CircleCheck }}
    >
      <PersonFields form={form} />
      <SectionTitle title={t('staff.access')} />
      <Card>
        <SwitchRow
          {...form.field('active')}
          label={t('staff.status.active')}
          hint={t('staff.activeHint')}
        />
      </Card>
      {isOwn && (!active || role?.id !== person.roleId) && <OwnAccessNotice />}
      {!active && person.scheduledJobCount > 0 && (
        <ScheduledJobs person={{ ...person, active }} />
      )}
      <RateFields form={form} />
    </FormScreen>
  );
}
