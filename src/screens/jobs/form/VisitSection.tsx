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

interface Props {
  form: Form<JobValues>;
  /** Keeps the notes in sight under a removal's two tall cards. */
  startsWithNotes?: boolean;
}

export function VisitSection({ form, startsWithNotes }: Props): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const day = useDates().dayOf(form.values.scheduledAt);
  const technician = form.field('technician');
  const notes = (
    <TextField label={t('jobs.notes')} multiline {...form.field('notes')} />
  );
  return (
    <>
      <SectionTitle title={t('jobs.visitSection')} />
      <Card>
        {startsWithNotes && notes}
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
        {!startsWithNotes && notes}
      </Card>
    </>
  );
}
