import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { ActionForm, type ActionFormProps } from './ActionForm';

interface Props<Name extends string> extends Omit<ActionFormProps<Name>, 'onDone' | 'children'> {
  /** The button that opens the dialog. */
  opener: string;
  main?: boolean;
  title: string;
  /** What will happen. */
  children: ReactNode;
}

export const reasonForBothParties = {
  note: { label: 'Reason', hint: 'Both parties read it.', lines: 3 },
};

/** A button that asks before it acts. */
export function ActionDialog<Name extends string = never>(props: Props<Name>): ReactNode {
  const { opener, main, title, children, ...form } = props;
  const queryClient = useQueryClient();
  const [isOpen, setOpen] = useState(false);
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const close = (): void => dialog.current?.close();
  useEffect(() => dialog.current?.showModal(), [isOpen]);

  return (
    <>
      <button className={main ? 'main' : undefined} onClick={() => setOpen(true)}>
        {opener}
      </button>
      {isOpen && (
        <dialog
          ref={dialog}
          aria-labelledby={titleId}
          onClose={() => {
            setOpen(false);
            // A refusal often means that the page is out of date.
            void queryClient.invalidateQueries();
          }}
        >
          <h2 id={titleId}>{title}</h2>
          <p>{children}</p>
          <ActionForm {...form} onDone={close}>
            <button type="button" onClick={close}>
              Cancel
            </button>
          </ActionForm>
        </dialog>
      )}
    </>
  );
}
