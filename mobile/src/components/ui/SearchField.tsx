import { searchLength } from '@marketplace/contract/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Pick<TextFieldProps, 'label' | 'ref'> {
  initial?: string;
  /** Called when typing pauses. Keep it the same between renders. */
  onPause: (q: string) => void;
  onSubmit?: (q: string) => void;
}

const pauseMs = 200;

/** Holds the typed text itself, so that a keystroke draws nothing else again. */
export function SearchField({ initial = '', onPause, onSubmit, ...props }: Props): ReactNode {
  const [typed, setTyped] = useState(initial);
  const words = typed.trim();
  useEffect(() => {
    const timer = setTimeout(() => onPause(words), pauseMs);
    return () => clearTimeout(timer);
  }, [onPause, words]);
  return (
    <TextField
      {...props}
      hideLabel
      kind="search"
      placeholder={props.label}
      maxLength={searchLength.max}
      leading={<Icon name="search" size={20} color="muted" />}
      value={typed}
      onChange={setTyped}
      onSubmitEditing={() => onSubmit?.(words)}
    />
  );
}
