import type { Day } from '../days';

export const UNIT_KINDS = ['device', 'sim'] as const;

export type UnitKind = (typeof UNIT_KINDS)[number];

export const UNIT_STATUSES = [
  'in_stock',
  'installed',
  'suspended',
  'faulty',
  'returned',
  'lost',
] as const;

export type UnitStatus = (typeof UNIT_STATUSES)[number];

interface StockedUnit {
  id: string;
  status: UnitStatus;
  receivedAt: Day;
  vehicleId: string | null;
  plate: string | null;
  /** The scheduled job that has booked this unit. */
  heldBy: { id: string; number: string } | null;
}

export interface Device extends StockedUnit {
  kind: 'device';
  imei: string;
  serial: string | null;
  model: string;
}

export interface Sim extends StockedUnit {
  kind: 'sim';
  iccid: string;
  msisdn: string | null;
  operator: string;
  deviceId: string | null;
}

/** One device or one SIM. */
export type Unit = Device | Sim;
