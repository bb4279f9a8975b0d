import { bookingSchema } from '@installbay/domain/jobs/schemas';
import { JOB_TYPES } from '@installbay/domain/jobs/types';
import dayjs from 'dayjs';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, Segments } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useForm } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { jobsService } from '@/services/jobs.service';
import { InstallUnits } from './form/InstallUnits';
import {
  BLANK_JOB,
  toBooking,
  unsettledUnits,
  type JobValues,
} from './form/jobValues';
import { VehicleSection } from './form/VehicleSection';
import { VisitSection } from './form/VisitSection';

export function NewJobScreen({
  route,
  navigation,
}: ScreenProps<'NewJob'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { staff, can } = useSession();
  const { now } = useDates();
  const [nextHour] = useState(() =>
    dayjs(now()).add(1, 'hour').startOf('hour').toISOString(),
  );
  const initialValues: JobValues = {
    ...BLANK_JOB,
    scheduledAt: nextHour,
    technician: can('jobs.assign') ? null : { id: staff.id, name: staff.name },
    ...route.params,
  };
  const form = useForm({
    // A job begun from a vehicle or a customer must not take over a draft that is about another.
    draftName: `job/new/${(initialValues.vehicle ?? initialValues.customer)?.id ?? ''}`,
    initialValues,
    schema: bookingSchema,
    toInput: toBooking,
    refusalsOf: (_booking, values) =>
      unsettledUnits(values, { areNeeded: false }),
    endpoint: jobsService.bookJob,
    toRequest: booking => booking,
    onSaved(job) {
      toast(t('jobs.booked', { job: job.number }));
      navigation.replace('Job', { id: job.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('jobs.newJob')}
      submit={{ label: t('jobs.book'), icon: CalendarPlus }}
    >
      <Segments
        options={JOB_TYPES.map(value => ({
          value,
          label: t(`jobType.${value}`),
        }))}
        {...form.field('type')}
      />
      <VehicleSection form={form} />
      <VisitSection form={form} />
      {form.values.type === 'install' && (
        <InstallUnits form={form} jobId={null} />
      )}
    </FormScreen>
  );
}
