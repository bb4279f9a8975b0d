import { readAmount } from '@installbay/domain/amounts';
import { checkInput, type FieldRefusals } from '@installbay/domain/validation';
import type { GenericSchema } from 'valibot';
import { useWording } from '@/i18n/wording';

/** Sentences by field path. */
export type FieldErrors = Partial<Record<string, string>>;

/** Turns a typed amount into a decimal string. If it cannot, the field at `path` says why. */
type AmountReader = (path: string, typed: string) => string;

export interface FormRules<Values, Input> {
  schema: GenericSchema<unknown, Input>;
  /** Reshapes the form's values for the schema. Without it they go in as they are. */
  toInput?(values: Values, amountIn: AmountReader): unknown;
  /** Domain rules that need more than the input, such as an invoice's balance. */
  refusalsOf?(input: Input, values: Values): FieldRefusals;
}

/** Gives the input only when there are no errors. */
type Check<Values, Input> = (values: Values) => {
  input?: Input;
  errors: FieldErrors;
};

export function useFormCheck<Values, Input>(
  rules: FormRules<Values, Input>,
): Check<Values, Input> {
  const { explain, locale } = useWording();

  function explainAll(refusals: FieldRefusals): FieldErrors {
    return Object.fromEntries(
      Object.entries(refusals).map(([path, reason]) => [path, explain(reason)]),
    );
  }

  return values => {
    const unreadAmounts: FieldRefusals = {};
    const amountIn: AmountReader = (path, typed) => {
      const reading = readAmount(typed, locale);
      // Whether a blank will do is for the schema to say.
      if ('refusal' in reading && typed.trim() !== '') {
        unreadAmounts[path] = reading.refusal;
      }
      return 'amount' in reading ? reading.amount : '';
    };
    const checked = checkInput(
      rules.schema,
      rules.toInput?.(values, amountIn) ?? values,
    );
    if ('fields' in checked) {
      return { errors: explainAll({ ...checked.fields, ...unreadAmounts }) };
    }
    const errors = explainAll({
      ...rules.refusalsOf?.(checked.output, values),
      ...unreadAmounts,
    });
    return Object.keys(errors).length > 0
      ? { errors }
      : { errors, input: checked.output };
  };
}
