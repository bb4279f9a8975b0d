import { checkInput } from '@installbay/domain/validation';
import type { GenericSchema } from 'valibot';
import { english } from '../http/english';

/** Checks a command's options, and names each bad one as it was typed. */
export function parseOptions<Output>(
  schema: GenericSchema<unknown, Output>,
  options: object,
): Output {
  const checked = checkInput(schema, options);
  if ('output' in checked) {
    return checked.output;
  }
  const problems = Object.entries(checked.fields).map(
    ([field, reason]) => `${typedName(field)}: ${english.explain(reason)}`,
  );
  throw new Error(problems.join('\n'));
}

/** `timeZone` was typed as `--time-zone`. A name in capitals is a setting. */
function typedName(field: string): string {
  if (field === field.toUpperCase()) {
    return field;
  }
  return `--${field.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}
