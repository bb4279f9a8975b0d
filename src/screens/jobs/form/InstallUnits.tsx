import { OTHER_KIND } from '@installbay/domain/stock/matchField';
import { UNIT_KINDS, type UnitKind } from '@installbay/domain/stock/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DayField,
  Divider,
  SectionTitle,
  SwitchRow,
  Text,
} from '@/components';
import type { Form } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import type { JobValues } from './jobValues';
import { UnitField } from './UnitField';

interface Props {
  form: Form<JobValues>;
  /** Null while the job is being booked. */
  jobId: string | null;
}

export function InstallUnits({ form, jobId }: Props): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const [companions, setCompanions] = useState<
    Partial<Record<UnitKind, string>>
  >({});
  return (
    <>
      <SectionTitle title={t('jobs.unitsSection')} />
      <Card>
        {!jobId && <Text variant="secondary">{t('jobs.unitsOptional')}</Text>}
        {UNIT_KINDS.map(kind => (
          <UnitField
            key={kind}
            kind={kind}
            jobId={jobId}
            offered={companions[kind]}
            onCompanion={identifier =>
              setCompanions({ [OTHER_KIND[kind]]: identifier })
            }
            {...form.field(kind)}
          />
        ))}
        {jobId !== null && can('jobs.assign') && (
          <>
            <Divider />
            <SwitchRow
              label={t('jobs.alreadyFitted')}
              hint={t('jobs.alreadyFittedHint')}
              {...form.field('alreadyFitted')}
            />
          </>
        )}
        {form.values.alreadyFitted && (
          <DayField
            label={t('jobs.realExpiry')}
            {...form.field('renewalExpiry')}
          />
        )}
      </Card>
    </>
  );
}
