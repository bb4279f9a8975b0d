import type { JobDetail } from '@installbay/domain/jobs/types';
import {
  movedUnits,
  undoClearsExpiry,
  whyNotUndo,
} from '@installbay/domain/jobs/undo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Fact,
  Notice,
  ReasonSheet,
  RowGroup,
  Sheet,
} from '@/components';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/i18n/wording';
import { jobsService } from '@/services/jobs.service';
import { UnitChangeRow, VehicleChangeRow } from '../ChangeRows';

interface Props {
  job: JobDetail;
  onClose(): void;
}

export function UndoSheet({ job, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { explain, format } = useWording();
  const toast = useToast();
  const obstacle = whyNotUndo(job);

  if (obstacle) {
    return (
      <Sheet
        title={t('jobs.undo.blockedTitle', { job: job.number })}
        onClose={onClose}
        footer={
          <Button label={t('common.done')} look="outline" onPress={onClose} />
        }
      >
        <Notice
          tone="accent"
          title={explain(obstacle)}
          detail={t('jobs.undo.blockedDetail')}
        />
      </Sheet>
    );
  }
  return (
    <ReasonSheet
      id={job.id}
      endpoint={jobsService.undoJob}
      title={t('jobs.undo.title', { job: job.number })}
      confirmLabel={t('jobs.undo.action')}
      cancelLabel={t('jobs.keepJob')}
      onSaved={() => toast(t('jobs.undo.done', { job: job.number }))}
      onClose={onClose}
    >
      <RowGroup>
        {movedUnits(job).map(({ unit, fromStatus }) => (
          <UnitChangeRow
            key={unit.id}
            unit={unit}
            from={unit.status}
            to={fromStatus}
          />
        ))}
        {job.vehicleStatusBefore && (
          <VehicleChangeRow job={job} to={job.vehicleStatusBefore} />
        )}
      </RowGroup>
      {undoClearsExpiry(job) && (
        <Fact
          label={t('jobs.realExpiry')}
          value={t('jobs.undo.expiryCleared')}
        />
      )}
      {job.commission !== undefined && (
        <Fact
          label={t('jobs.undo.takenBackFrom', { name: job.technicianName })}
          value={format.money(job.commission)}
        />
      )}
    </ReasonSheet>
  );
}
