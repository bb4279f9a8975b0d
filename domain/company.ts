import * as v from 'valibot';
import { name, text } from './fields';
import { because } from './refusals';

function isLocale(locale: string): boolean {
  try {
    return Intl.NumberFormat.supportedLocalesOf(locale).length > 0;
  } catch {
    return false;
  }
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const companyCode = v.pipe(
  text,
  v.toUpperCase(),
  v.regex(/^.{4,20}$/, because('companyCodeLength')),
);

export const companySchema = v.object({
  code: v.pipe(
    companyCode,
    v.regex(/^[A-Z0-9_-]*$/, because('companyCodeCharacters')),
  ),
  name,
  apiBase: v.pipe(
    text,
    v.regex(/^https?:\/\/[^\s/?#][^\s?#]*$/, because('notAnAddress')),
    v.transform(address => address.replace(/\/+$/, '')),
  ),
  currency: v.pipe(
    text,
    v.toUpperCase(),
    v.regex(/^[A-Z]{3}$/, because('notACurrency')),
  ),
  locale: v.pipe(
    text,
    v.transform(locale => locale.replace(/_/g, '-')),
    v.check(isLocale, because('notALocale')),
  ),
  timeZone: v.pipe(text, v.check(isTimeZone, because('notATimeZone'))),
});

export type Company = v.InferOutput<typeof companySchema>;

export type Regional = Pick<Company, 'currency' | 'locale' | 'timeZone'>;
