import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../ui/AppText';
import { Badge, type Tone } from '../ui/Badge';
import { Stack } from '../ui/Stack';

export interface Standing {
  label: string;
  tone: Tone;
}

/** Leads a detail: where the deal stands, then whose turn it is and what happens next. */
export function TurnBanner({
  standing,
  sentence,
}: {
  standing: Standing;
  sentence: string;
}): ReactNode {
  return (
    <Stack gap="sm" role="status" aria-live="polite" style={styles.banner}>
      <Badge {...standing} />
      <AppText size="large" bold>
        {sentence}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { alignItems: 'flex-start' } });
