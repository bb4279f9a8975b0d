import * as v from 'valibot';
import {
  flag,
  id,
  name,
  note,
  optional,
  phone,
  requiredNote,
  shortText,
} from '../fields';
import { LIMITS } from '../limits';
import { pageSchema } from '../paging';
import { because } from '../refusals';
import { readCode } from './codes';
import { UNIT_KINDS, UNIT_STATUSES, type UnitKind } from './types';

const LARGEST_MINIMUM = 1_000_000;

/** Exactly one IMEI or ICCID, however it was spaced or labelled. */
function identifier(kind: UnitKind): v.GenericSchema<string, string> {
  return v.pipe(
    name,
    v.check(
      code => readCode(code).look !== 'rounded',
      because('roundedNumber'),
    ),
    v.transform(code => readCode(code).identifiers[kind]),
    v.length(1, because(kind === 'device' ? 'notAnImei' : 'notAnIccid')),
    v.transform(([only = '']) => only),
  );
}

const deviceSchema = v.object({
  imei: identifier('device'),
  model: name,
  serial: optional(shortText),
});

export type DeviceInput = v.InferOutput<typeof deviceSchema>;

const simSchema = v.object({
  iccid: identifier('sim'),
  operator: name,
  msisdn: optional(phone),
});

export type SimInput = v.InferOutput<typeof simSchema>;

export type UnitInput = DeviceInput | SimInput;

type SchemaByKind<Output> = Record<UnitKind, v.GenericSchema<unknown, Output>>;

export const UNIT_SCHEMAS: SchemaByKind<UnitInput> = {
  device: deviceSchema,
  sim: simSchema,
};

/** The note explains a corrected identifier. */
export type UnitEdit = UnitInput & { note: string | null };

export const UNIT_EDIT_SCHEMAS: SchemaByKind<UnitEdit> = {
  device: v.object({ ...deviceSchema.entries, note: optional(note) }),
  sim: v.object({ ...simSchema.entries, note: optional(note) }),
};

export const statusChangeSchema = v.object({
  status: v.picklist(UNIT_STATUSES),
  note: requiredNote,
});

export type StatusChange = v.InferOutput<typeof statusChangeSchema>;

/** Counts before it reads, so that an oversized batch is refused at once. */
function batchOf<Item>(
  item: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.nonEmpty(because('required')),
    v.maxLength(LIMITS.batchUnits, because('batchTooLarge')),
    v.array(item),
  );
}

export interface BatchUnit {
  identifier: string;
  /** The serial or the phone number. */
  alias: string | null;
}

export const BATCH_UNIT_SCHEMAS: SchemaByKind<BatchUnit> = {
  device: v.object({
    identifier: deviceSchema.entries.imei,
    alias: deviceSchema.entries.serial,
  }),
  sim: v.object({
    identifier: simSchema.entries.iccid,
    alias: simSchema.entries.msisdn,
  }),
};

export interface Batch {
  /** The model or the operator of every unit. */
  product: string;
  units: BatchUnit[];
}

export function batchSchema(kind: UnitKind): v.GenericSchema<unknown, Batch> {
  return v.object({ product: name, units: batchOf(BATCH_UNIT_SCHEMAS[kind]) });
}

export const batchCheckSchema = v.object({ identifiers: batchOf(name) });

export const unitFilterSchema = v.object({
  ...pageSchema.entries,
  status: v.optional(v.picklist(UNIT_STATUSES)),
  productId: v.optional(id),
});

export type UnitFilter = v.InferOutput<typeof unitFilterSchema>;

export const lookUpSchema = v.object({
  code: requiredNote,
  kind: v.optional(v.picklist(UNIT_KINDS)),
});

export type LookUp = v.InferOutput<typeof lookUpSchema>;

export const productFilterSchema = v.object({
  ...pageSchema.entries,
  kind: v.optional(v.picklist(UNIT_KINDS)),
  low: flag,
});

export type ProductFilter = v.InferOutput<typeof productFilterSchema>;

export const productSchema = v.object({
  name,
  minimum: v.pipe(
    v.number(because('notAMinimum')),
    v.integer(because('notAMinimum')),
    v.minValue(0, because('notAMinimum')),
    v.maxValue(LARGEST_MINIMUM, because('tooLarge')),
  ),
  /** Agrees to join the model or operator that already has this name. */
  merge: v.optional(v.boolean(), false),
});

export type ProductInput = v.InferOutput<typeof productSchema>;
