import * as v from 'valibot';
import { en } from './messages/en';
import { refusal, type Refusal, type RefusalCode } from './refusals';

/** Keyed by the field's path, such as `name` or `lines.0.qty`. */
export type FieldRefusals = Record<string, Refusal>;

type Checked<Output> = { output: Output } | { fields: FieldRefusals };

export function checkInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Checked<Output> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) {
    return { output: result.output };
  }
  const fields: FieldRefusals = {};
  for (const issue of result.issues) {
    fields[v.getDotPath(issue) ?? 'request'] ??= refusalFor(issue);
  }
  return { fields };
}

function isRefusalCode(message: string): message is RefusalCode {
  return message in en.refusals;
}

function refusalFor(issue: v.BaseIssue<unknown>): Refusal {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return refusal('required');
  }
  if (isRefusalCode(issue.message)) {
    return refusal(issue.message, { limit: Number(issue.requirement) });
  }
  return refusal('invalid');
}
