import { useFormik, type FormikErrors } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { onlyFields } from '@/store/drafts.slice';
import { useDraft } from './useDraft';
import { useFormCheck, type FieldErrors, type FormRules } from './useFormCheck';
import { useSave, type SaveProgress, type WriteEndpoint } from './useSave';

interface FormOptions<Values, Input, Request, Result> extends FormRules<
  Values,
  Input
> {
  /** Names the draft, such as `job/new`. Leave it out where nothing may be kept, as with passwords. */
  draftName?: string;
  initialValues: Values;
  endpoint: WriteEndpoint<Result, Request>;
  toRequest(input: Input): NoInfer<Request>;
  /** Fields that this endpoint does not take, and that stay in the draft. */
  keptAfterSave?: (keyof Values)[];
  onSaved(result: Result): void;
}

/** What every input takes. */
export interface FieldBinding<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

/** What `FormScreen` and `DiscardGuard` need of any form. */
export interface FormControls extends SaveProgress {
  errors: FieldErrors;
  isDirty: boolean;
  /** True from a save or a discard until the next change. */
  isFinished(): boolean;
  submit(): void;
  /** Drops the draft and lets the screen close without a question. */
  finish(): void;
}

export interface Form<Values> extends FormControls {
  values: Values;
  field<Name extends keyof Values & string>(
    name: Name,
  ): FieldBinding<Values[Name]>;
  change(changes: Partial<Values>): void;
  showErrors(errors: FieldErrors): void;
}

/** A form that is checked by a domain schema, keeps a draft and saves through one endpoint. */
export function useForm<Values extends object, Input, Request, Result>(
  options: FormOptions<Values, Input, Request, Result>,
): Form<Values> {
  const { draftName, initialValues } = options;
  const draft = useDraft<Values>(draftName);
  const check = useFormCheck(options);
  const isFinished = useRef(false);

  const save = useSave(options.endpoint, {
    draftName,
    onRefused: refused => showErrors(refused.fields ?? {}),
    onSaved(result) {
      isFinished.current = true;
      draft.drop(options.keptAfterSave);
      options.onSaved(result);
    },
  });
  const formik = useFormik<Values>({
    initialValues: { ...initialValues, ...draft.read() },
    validateOnChange: false,
    validate: values => check(values).errors,
    async onSubmit(values) {
      const { input } = check(values);
      if (input !== undefined && !isFinished.current) {
        await save.run(options.toRequest(input));
      }
    },
  });
  // Errors are keyed by whole paths, as the server's are, where Formik would nest them.
  const errors = formik.errors as FieldErrors;

  // When a fresher record arrives, the fields that nobody touched follow it.
  const initialText = JSON.stringify(initialValues);
  const followRecord = useEffectEvent(() =>
    formik.setValues({ ...initialValues, ...draft.read() }),
  );
  useEffect(() => {
    followRecord();
  }, [initialText]);

  function showErrors(fieldErrors: FieldErrors): void {
    formik.setErrors(fieldErrors as FormikErrors<Values>);
  }

  function finish(): void {
    isFinished.current = true;
    draft.drop();
  }

  /** A field that is back as it was follows the record again. */
  function keepInDraft(typed: Partial<Values>): void {
    draft.replace(
      onlyFields(
        typed,
        name =>
          JSON.stringify(typed[name]) !== JSON.stringify(initialValues[name]),
      ),
    );
  }

  function change(changes: Partial<Values>): void {
    isFinished.current = false;
    formik.setFormikState(state => ({
      ...state,
      values: { ...state.values, ...changes },
      errors: withoutErrorsOf(Object.keys(changes), state.errors),
    }));
    keepInDraft({ ...draft.read(), ...changes });
    save.clearFailure();
  }

  return {
    values: formik.values,
    errors,
    isDirty: JSON.stringify(formik.values) !== initialText,
    isFinished: () => isFinished.current,
    isSaving: save.isSaving,
    failure: save.failure,
    field: name => ({
      value: formik.values[name],
      // A picked record such as `customer` is sent, and refused, as `customerId`.
      error: errors[name] ?? errors[`${name}Id`],
      onChange: value => change({ [name]: value } as object),
    }),
    change,
    showErrors,
    submit: formik.submitForm,
    finish,
  };
}

/** `lines` also clears `lines.0.qty`, and `customer` clears `customerId`. */
function withoutErrorsOf(names: string[], errors: object): object {
  return Object.fromEntries(
    Object.entries(errors).filter(
      ([path]) => !names.some(name => path.startsWith(name)),
    ),
  );
}
