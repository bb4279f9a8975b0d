import * as v from 'valibot';
import { name, optional, phone, requiredNote, shortText } from '../fields';
import { pageSchema } from '../paging';
import { because } from '../refusals';
import { readCode } from './codes';
import { UNIT_KINDS, UNIT_STATUSES, type UnitKind } from './types';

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

export const deviceSchema = v.object({
  imei: identifier('device'),
  model: name,
  serial: optional(shortText),
});

export type DeviceInput = v.InferOutput<typeof deviceSchema>;

export const simSchema = v.object({
  iccid: identifier('sim'),
  operator: name,
  msisdn: optional(phone),
});

export type SimInput = v.InferOutput<typeof simSchema>;

export const unitFilterSchema = v.object({
  ...pageSchema.entries,
  status: v.optional(v.picklist(UNIT_STATUSES)),
});

export type UnitFilter = v.InferOutput<typeof unitFilterSchema>;

export const lookUpSchema = v.object({
  code: requiredNote,
  kind: v.optional(v.picklist(UNIT_KINDS)),
});

export type LookUp = v.InferOutput<typeof lookUpSchema>;
