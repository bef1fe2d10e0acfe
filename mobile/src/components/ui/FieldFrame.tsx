import type { ReactNode, RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText, ErrorText } from './AppText';
import { useReportError } from './fieldErrors';

export interface FieldLabels {
  label: string;
  optional?: boolean;
  /** Shown under the control, until an error takes its place. */
  hint?: string;
  error?: string;
}

interface Props extends FieldLabels {
  children: ReactNode;
  /** Takes the focus when this is the form's first error. */
  input?: RefObject<TextInput | null>;
  /** For a control whose purpose is plain, such as a search field. */
  hideLabel?: boolean;
}

/** A label, any control, and its hint or error. */
export function FieldFrame({
  label,
  optional,
  hint,
  error,
  input,
  hideLabel,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const frame = useReportError(Boolean(error), input);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {!hideLabel && (
        <AppText size="small" bold>
          {optional ? t('app.optional', { label }) : label}
        </AppText>
      )}
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error && (
        <AppText size="small" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ frame: { gap: theme.space.sm } }));
