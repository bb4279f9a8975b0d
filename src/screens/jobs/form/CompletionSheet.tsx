import {
  expiryAfterInstall,
  statusAfterRemoval,
} from '@installbay/domain/jobs/rules';
import type { JobDetail } from '@installbay/domain/jobs/types';
import {
  UNIT_KINDS,
  type Unit,
  type UnitStatus,
} from '@installbay/domain/stock/types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Fact, RowGroup } from '@/components';
import { useDates } from '@/hooks/useDates';
import type { SaveProgress } from '@/hooks/useSave';
import { useFormat } from '@/i18n/wording';
import { UnitChangeRow, VehicleChangeRow } from '../ChangeRows';
import { HoldWarning } from './HoldWarning';
import { pickedUnit, type JobValues } from './jobValues';

interface Props {
  job: JobDetail;
  values: JobValues;
  save: SaveProgress;
  onConfirm(): void;
  onClose(): void;
}

/** Shows all that completing will change, before it does. */
export function CompletionSheet({
  job,
  values,
  save,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isInstall = job.type === 'install';
  const units = UNIT_KINDS.map(kind => pickedUnit(values[kind])).filter(
    unit => unit !== null,
  );

  function nextStatus(unit: Unit): UnitStatus {
    return isInstall
      ? 'installed'
      : statusAfterRemoval(unit.status, values[`${unit.kind}Outcome`]);
  }

  return (
    <ConfirmSheet
      title={t('jobs.confirm', { context: job.type })}
      confirm={{
        label: t('jobs.complete', { context: job.type }),
        icon: CircleCheck,
        onPress: onConfirm,
      }}
      cancelLabel={t('common.notYet')}
      save={save}
      onClose={onClose}
    >
      <RowGroup>
        {units.map(unit => (
          <UnitChangeRow
            key={unit.id}
            unit={unit}
            from={unit.status}
            to={nextStatus(unit)}
          />
        ))}
        <VehicleChangeRow job={job} to={isInstall ? 'active' : 'removed'} />
      </RowGroup>
      {units.map(unit => (
        <HoldWarning key={unit.id} unit={unit} jobId={job.id} />
      ))}
      {isInstall && <InstallEffects job={job} values={values} />}
    </ConfirmSheet>
  );
}

function InstallEffects({
  job,
  values,
}: Pick<Props, 'job' | 'values'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useDates();
  const expiry = values.alreadyFitted
    ? values.renewalExpiry
    : expiryAfterInstall(job.renewalExpiry, today);
  // The rate that we were sent is the booked technician's, and nobody else's.
  const earns =
    !values.alreadyFitted && values.technician?.id === job.technicianId;
  return (
    <>
      <Fact
        label={t(job.renewalExpiry ? 'jobs.renewalStays' : 'jobs.firstRenewal')}
        value={format.day(expiry)}
      />
      {earns && job.commission !== undefined && (
        <Fact
          label={t('jobs.commissionFor', { name: job.technicianName })}
          value={format.money(job.commission)}
        />
      )}
    </>
  );
}
