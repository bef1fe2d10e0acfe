import { searchLength } from '@marketplace/contract/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { useDebounced } from '../../lib/useDebounced';
import { Icon } from '../ui/Icon';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface Props extends Pick<TextFieldProps, 'autoFocus' | 'ref'> {
  initial?: string;
  /** Called when typing pauses. Keep it the same between renders. */
  onPause: (q: string) => void;
  onSubmit?: (q: string) => void;
}

/** Holds the typed text itself, so that a keystroke draws nothing else again. */
export function QueryField({ initial = '', onPause, onSubmit, ...props }: Props): ReactNode {
  const { t } = useLocale();
  const [typed, setTyped] = useState(initial);
  const settled = useDebounced(typed.trim());
  useEffect(() => onPause(settled), [onPause, settled]);
  return (
    <TextField
      {...props}
      hideLabel
      kind="search"
      label={t('search.field')}
      placeholder={t('search.field')}
      maxLength={searchLength.max}
      leading={<Icon name="search" size={20} color="muted" />}
      value={typed}
      onChange={setTyped}
      onSubmitEditing={() => onSubmit?.(typed.trim())}
    />
  );
}
