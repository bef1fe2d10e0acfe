import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef, type ComponentProps, type ReactNode } from 'react';
import { Refused } from '../api/client';
import { useToast } from './toast';

type FieldSpec = { label: string; hint?: string; lines?: number } & Pick<
  ComponentProps<'input'>,
  'type' | 'autoComplete' | 'defaultValue' | 'lang'
>;

export interface ActionFormProps<Name extends string> {
  /** By the names that the server reports problems under. */
  fields?: Record<Name, FieldSpec>;
  submit: string;
  /** Pass `sending` on to `call`: until the form succeeds, a retry is the same request. */
  send: (typed: Record<Name, string>, sending: { idempotencyKey: string }) => Promise<unknown>;
  /** What the toast says afterwards. */
  done?: string;
  onDone?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

function Field({
  label,
  hint,
  lines,
  problem,
  ...control
}: FieldSpec & { name: string; problem: string | undefined }): ReactNode {
  const id = useId();
  const described = { id, 'aria-invalid': Boolean(problem), 'aria-describedby': `${id}-help` };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {lines ? (
        <textarea rows={lines} {...control} {...described} />
      ) : (
        <input autoComplete="off" {...control} {...described} />
      )}
      <div id={`${id}-help`}>
        {hint && <small>{hint}</small>}
        {problem && (
          <p className="problem" role="alert">
            {problem}
          </p>
        )}
      </div>
    </div>
  );
}

// `randomUUID` exists only on HTTPS and localhost.
const newKey = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** Sends what is typed, shows each problem at its field, and loses nothing when it fails. */
export function ActionForm<Name extends string = never>(props: ActionFormProps<Name>): ReactNode {
  const { fields = {}, submit, send, done, onDone, children } = props;
  const queryClient = useQueryClient();
  const toast = useToast();
  const unconfirmedKey = useRef<string>(undefined);

  const { mutate, error, isPending } = useMutation({
    async mutationFn(form: HTMLFormElement) {
      const typed = Object.fromEntries(new FormData(form)) as Record<Name, string>;
      await send(typed, { idempotencyKey: (unconfirmedKey.current ??= newKey()) });
    },
    onSuccess(_, form) {
      unconfirmedKey.current = undefined;
      form.reset();
      onDone?.();
      if (done) toast(done);
      void queryClient.invalidateQueries();
    },
  });

  const problems = error instanceof Refused ? error.fields : {};
  const shownAtAField = Object.keys(problems).some((name) => name in fields);
  return (
    <form
      className="form"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        if (!isPending) mutate(event.currentTarget);
      }}
    >
      {Object.entries<FieldSpec>(fields).map(([name, field]) => (
        <Field key={name} name={name} problem={problems[name]} {...field} />
      ))}
      {error && !shownAtAField && (
        <p className="problem" role="alert">
          {error.message}
        </p>
      )}
      <div className="row">
        <button className="main" aria-disabled={isPending}>
          {submit}
        </button>
        {children}
      </div>
    </form>
  );
}
