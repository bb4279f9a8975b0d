import type { Day, Instant } from '../days';
import type { Page } from '../paging';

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

/** As much of a scheduled job as the store room needs: who comes for the unit, and when. */
export interface Hold {
  id: string;
  number: string;
  technicianId: string;
  technicianName: string;
  scheduledAt: Instant;
}

export type UnitDetail = Unit & {
  hold: Hold | null;
  installCount: number;
  /** True once it has moved again after its receipt, or has been put on a job. */
  hasHistory: boolean;
};

export interface UnitPage extends Page<Unit> {
  inStockCount: number;
  /** When only the filters hide what was searched for, the kind that it is. */
  foundAmong: UnitKind | null;
}

export type MovementCause =
  'receipt' | 'install' | 'removal' | 'undo' | 'change';

export interface Movement {
  id: string;
  cause: MovementCause;
  fromStatus: UnitStatus | null;
  toStatus: UnitStatus;
  /** Set when the change was a correction of the IMEI or ICCID. */
  previousIdentifier: string | null;
  plate: string | null;
  job: { id: string; number: string; technicianId: string } | null;
  note: string | null;
  staffName: string;
  createdAt: Instant;
  unitId: string;
}

/** A device model or a SIM operator. */
export interface Product {
  id: string;
  kind: UnitKind;
  name: string;
  minimum: number;
  inStock: number;
}

export interface BatchReceipt {
  receivedCount: number;
  /** The units that were known already, and were left as they are. */
  skipped: Unit[];
}

export interface StockSummary {
  inStock: Record<UnitKind, number>;
  faulty: Record<UnitKind, number>;
  /** Every low model and operator, the emptiest first. */
  low: Product[];
  /** The units that the next installs have booked. */
  toHandOut: { unit: Unit; hold: Hold }[];
  latest: { unit: Unit; movement: Movement }[];
}
