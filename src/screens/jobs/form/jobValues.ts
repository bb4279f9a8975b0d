import type { Day, Instant } from '@installbay/domain/days';
import type { Completion, JobEdit } from '@installbay/domain/jobs/schemas';
import type {
  JobDetail,
  JobType,
  PartOutcome,
} from '@installbay/domain/jobs/types';
import { refusal, type Refusal } from '@installbay/domain/refusals';
import { whyNotFit } from '@installbay/domain/stock/availability';
import { UNIT_KINDS, type Unit } from '@installbay/domain/stock/types';
import type { FieldRefusals } from '@installbay/domain/validation';
import type { Choice } from '@/components';

/** What a device or SIM field holds. A code read with no signal is `unchecked`. */
export type UnitEntry =
  | { state: 'typed'; text: string }
  | { state: 'unchecked'; text: string }
  | { state: 'picked'; unit: Unit };

export const NO_UNIT: UnitEntry = { state: 'typed', text: '' };

export interface JobValues {
  type: JobType;
  customer: Choice | null;
  vehicle: Choice | null;
  technician: Choice | null;
  scheduledAt: Instant;
  notes: string;
  device: UnitEntry;
  sim: UnitEntry;
  alreadyFitted: boolean;
  renewalExpiry: Day;
  deviceOutcome: PartOutcome;
  simOutcome: PartOutcome;
  deviceScanned: boolean;
  simScanned: boolean;
}

export const BLANK_JOB: Omit<JobValues, 'scheduledAt'> = {
  type: 'install',
  customer: null,
  vehicle: null,
  technician: null,
  notes: '',
  device: NO_UNIT,
  sim: NO_UNIT,
  alreadyFitted: false,
  renewalExpiry: '',
  deviceOutcome: 'good',
  simOutcome: 'good',
  deviceScanned: false,
  simScanned: false,
};

/** Only completing sends these, so saving must leave them in the draft. */
export const COMPLETION_FIELDS: (keyof JobValues)[] = [
  'alreadyFitted',
  'renewalExpiry',
  'deviceOutcome',
  'simOutcome',
  'deviceScanned',
  'simScanned',
];

export function draftNameOf(job: JobDetail): string {
  return `job/${job.id}`;
}

/** Who and what a job is for, as the form's pickers hold them. */
export function choicesOf(
  job: JobDetail,
): Record<'customer' | 'vehicle' | 'technician', Choice> {
  return {
    customer: { id: job.customerId, name: job.customerName },
    vehicle: { id: job.vehicleId, name: job.plate },
    technician: { id: job.technicianId, name: job.technicianName },
  };
}

export function valuesOf(job: JobDetail): JobValues {
  return {
    ...BLANK_JOB,
    ...choicesOf(job),
    type: job.type,
    scheduledAt: job.scheduledAt,
    notes: job.notes,
    device: job.device ? { state: 'picked', unit: job.device } : NO_UNIT,
    sim: job.sim ? { state: 'picked', unit: job.sim } : NO_UNIT,
    renewalExpiry: job.renewalExpiry ?? '',
  };
}

export function pickedUnit(entry: UnitEntry): Unit | null {
  return entry.state === 'picked' ? entry.unit : null;
}

function pickedId(entry: UnitEntry): string | null {
  return pickedUnit(entry)?.id ?? null;
}

export function toBooking(values: JobValues): object {
  return {
    type: values.type,
    customerId: values.customer?.id,
    vehicleId: values.vehicle?.id,
    technicianId: values.technician?.id,
    scheduledAt: values.scheduledAt,
    deviceId: pickedId(values.device),
    simId: pickedId(values.sim),
    notes: values.notes,
  };
}

/** Only what this person changed is sent: the rest of their form may be out of date. */
function changedVisit({
  notes,
  scheduledAt,
  technician,
}: Partial<JobValues>): Pick<
  JobEdit,
  'notes' | 'scheduledAt' | 'technicianId'
> {
  return { notes, scheduledAt, technicianId: technician?.id };
}

export function toEdit(changes: Partial<JobValues>): JobEdit {
  return {
    ...changedVisit(changes),
    deviceId: changes.device && pickedId(changes.device),
    simId: changes.sim && pickedId(changes.sim),
  };
}

export function toCompletion(
  values: JobValues,
  changes: Partial<JobValues>,
): Completion {
  const { deviceOutcome, simOutcome, alreadyFitted } = values;
  const visit = changedVisit(changes);
  if (values.type === 'removal') {
    return { ...visit, deviceOutcome, simOutcome };
  }
  return {
    ...visit,
    deviceId: pickedId(values.device),
    simId: pickedId(values.sim),
    alreadyFitted,
    renewalExpiry: alreadyFitted ? values.renewalExpiry : undefined,
  };
}

/** A code that names no unit yet must not be dropped in silence. */
function whyNotSend(entry: UnitEntry): Refusal | null {
  switch (entry.state) {
    case 'unchecked':
      return refusal('unitUnchecked');
    case 'typed':
      return entry.text.trim() === '' ? null : refusal('unitUnpicked');
    case 'picked':
      return whyNotFit(entry.unit) ? refusal('unitUnpicked') : null;
  }
}

export function unsettledUnits(
  values: JobValues,
  { areNeeded }: { areNeeded: boolean },
): FieldRefusals {
  const refusals: FieldRefusals = {};
  for (const kind of values.type === 'install' ? UNIT_KINDS : []) {
    const reason = whyNotSend(values[kind]);
    if (reason) {
      refusals[kind] = reason;
    } else if (areNeeded && !pickedUnit(values[kind])) {
      refusals[kind] = refusal('unitNeeded', { context: kind });
    }
  }
  return refusals;
}
