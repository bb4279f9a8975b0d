import type { Day, Instant } from '@installbay/domain/days';
import type {
  MovementCause,
  UnitKind,
  UnitStatus,
} from '@installbay/domain/stock/types';
import type { Generated, GeneratedAlways } from 'kysely';

export interface StockTables {
  /** Device models and SIM operators. */
  products: {
    id: Generated<string>;
    kind: UnitKind;
    name: string;
    nameKey: string;
    minimum: Generated<number>;
  };
  /** Devices and SIMs, which move by the same rules. */
  units: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    kind: UnitKind;
    productId: string;
    /** The IMEI or the ICCID. */
    identifier: string;
    /** The serial or the phone number. */
    alias: string | null;
    aliasKey: string | null;
    status: UnitStatus;
    /** The only record of what is fitted where, so no two links can disagree. */
    vehicleId: string | null;
    receivedAt: Day;
  };
  movements: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    unitId: string;
    cause: MovementCause;
    fromStatus: UnitStatus | null;
    toStatus: UnitStatus;
    /** The vehicle that the unit entered, left or stayed in. */
    vehicleId: string | null;
    jobId: string | null;
    note: string | null;
    /** Set by a correction of the identifier, which leaves the status as it was. */
    previousIdentifier: string | null;
    staffId: string;
    createdAt: Instant;
  };
}
