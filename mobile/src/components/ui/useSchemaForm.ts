import { fieldProblems } from '@marketplace/contract/problems';
import { useForm, type FormValidateFn, type ReactFormExtendedApi } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { ApiError } from '../../lib/apiError';
import { haptics } from '../../lib/haptics';
import { currentLocale } from '../../lib/i18n';

type None = undefined;

// prettier-ignore
export type SchemaForm<Values> = ReactFormExtendedApi<
  Values, None, FormValidateFn<Values>, None, None, None, None, None, None, None, None, unknown
>;

/** What `FormScreen` and `SubmitButton` need of a form. */
export interface Submission {
  submit: () => void;
  pending: boolean;
  /** Why the last try failed, if no field says it. */
  failure: string | undefined;
  refusals: number;
}

interface Options<Values, Output> {
  /** From the contract, so that the form and the server hold the same rules. */
  schema: z.ZodType<Output>;
  defaultValues: Values;
  /** An `ApiError` that it throws is shown, beside its fields where it names any. */
  onSubmit: (values: Output) => Promise<unknown>;
}

/** A TanStack form that shows errors from the first try on, and clears each as it is put right. */
export function useSchemaForm<Values extends object, Output>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Values, Output>): { form: SchemaForm<Values>; submission: Submission } {
  const lastTry = useRef<{ values: Values; refused: Record<string, string> }>(undefined);
  const underWay = useRef(false);
  const [state, setState] = useState<Omit<Submission, 'submit'>>({
    pending: false,
    failure: undefined,
    refusals: 0,
  });

  const findErrors: FormValidateFn<Values> = ({ value }) => {
    if (!lastTry.current) return undefined;
    const { values, refused } = lastTry.current;
    const problems = Object.entries(fieldProblems(schema.safeParse(value).error?.issues ?? []));
    const errors = [
      ...Object.entries(refused).filter(
        ([path]) => value[fieldOf<Values>(path)] === values[fieldOf<Values>(path)],
      ),
      ...problems.map(([path, problem]) => [path, currentLocale().t(problem)] as const),
    ];
    return {
      fields: Object.fromEntries(errors.map(([path, message]) => [fieldOf(path), message])),
    };
  };

  const form: SchemaForm<Values> = useForm({ defaultValues, validators: { onChange: findErrors } });

  function showErrors(values: Values, refused: Record<string, string>): void {
    lastTry.current = { values, refused };
    form.validateSync('change');
  }

  function refuse(paths: string[], message: string): void {
    haptics.failure();
    const isBesideField = paths.some((path) => form.getFieldInfo(fieldOf(path) as never).instance);
    setState(({ refusals }) => ({
      pending: false,
      failure: isBesideField ? undefined : message,
      refusals: refusals + 1,
    }));
  }

  async function submit(): Promise<void> {
    const { values } = form.state;
    const parsed = schema.safeParse(values);
    showErrors(values, {});
    if (!parsed.success)
      return refuse(
        Object.keys(fieldProblems(parsed.error.issues)),
        currentLocale().t('errors.invalid'),
      );

    setState(({ refusals }) => ({ pending: true, failure: undefined, refusals }));
    try {
      await onSubmit(parsed.data);
      // The form may be reset and used again.
      lastTry.current = undefined;
      form.validateSync('change');
      setState({ pending: false, failure: undefined, refusals: 0 });
    } catch (error) {
      const { fields, message } =
        error instanceof ApiError ? error : ApiError.of('errors.internal');
      showErrors(values, fields);
      refuse(Object.keys(fields), message);
    }
  }

  function submitOnce(): void {
    if (underWay.current) return;
    underWay.current = true;
    void submit().finally(() => (underWay.current = false));
  }

  return { form, submission: { ...state, submit: submitOnce } };
}

/** Forms are flat: a problem with `imageKeys.2` stands beside `imageKeys`. */
function fieldOf<Values>(path: string): keyof Values {
  return path.split('.')[0] as keyof Values;
}

interface Field<Value> {
  state: { value: Value; meta: { errors: readonly unknown[] } };
  handleChange: (value: NoInfer<Value>) => void;
}

/** Connects a control to its field: `<TextField label="…" {...bind(field)} />`. */
export function bind<Value>({ state, handleChange }: Field<Value>): {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
} {
  return {
    value: state.value,
    onChange: handleChange,
    error: state.meta.errors.find((error) => typeof error === 'string'),
  };
}
