import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  MomentField,
  Pair,
  SectionTitle,
  TextField,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import type { Form } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { TechnicianChoices } from '../TechnicianChoices';
import type { JobValues } from './jobValues';

export function VisitSection({
  form,
}: {
  form: Form<JobValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const day = useDates().dayOf(form.values.scheduledAt);
  const technician = form.field('technician');
  return (
    <>
      <SectionTitle title={t('jobs.visitSection')} />
      <Card>
        <Pair>
          <ChoiceField
            label={t('jobs.technician')}
            text={technician.value?.name}
            error={technician.error}
            isFixed={!can('jobs.assign')}
            renderPicker={close => (
              <TechnicianChoices {...technician} day={day} onClose={close} />
            )}
          />
          <MomentField label={t('jobs.date')} {...form.field('scheduledAt')} />
        </Pair>
        <TextField label={t('jobs.notes')} multiline {...form.field('notes')} />
      </Card>
    </>
  );
}
