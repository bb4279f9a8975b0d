import type { JobDetail } from '@installbay/domain/jobs/types';
import { movedUnits } from '@installbay/domain/jobs/undo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Fact,
  RowGroup,
  SectionTitle,
  Text,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { UnitChangeRow } from '../ChangeRows';

export function JobMoves({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  return (
    <>
      <SectionTitle title={t('jobs.record.moved')} />
      <RowGroup>
        {movedUnits(job).map(({ unit, fromStatus, toStatus }) => (
          <UnitChangeRow
            key={unit.id}
            unit={unit}
            from={fromStatus}
            to={toStatus}
            onPress={links.unit(unit)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function VisitFacts({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionTitle
        title={t('jobs.visitSection')}
        note={job.alreadyFitted ? t('jobs.alreadyFitted') : undefined}
      />
      <Card>
        <Fact label={t('jobs.technician')} value={job.technicianName} />
        <Fact
          label={t('jobs.record.scheduled')}
          value={format.dayAndTime(job.scheduledAt)}
        />
        {job.completedAt && (
          <Fact
            label={t('jobs.record.completed')}
            value={format.dayAndTime(job.completedAt)}
          />
        )}
        {job.completedByName && (
          <Fact
            label={t('jobs.record.completedBy')}
            value={job.completedByName}
          />
        )}
        {job.commission !== undefined && (
          <Fact
            label={t('jobs.commission')}
            value={format.money(job.commission)}
            color="success"
          />
        )}
        {job.notes !== '' && (
          <>
            <Divider />
            <Text selectable>{job.notes}</Text>
          </>
        )}
      </Card>
    </>
  );
}
