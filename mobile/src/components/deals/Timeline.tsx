import type { TimelineEntry } from '@marketplace/contract/flow';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { FactsBox } from '../ui/FactsBox';
import { Row, Stack } from '../ui/Stack';

interface Props<Entry extends TimelineEntry> {
  entries: readonly Entry[];
  /** What happened. Who did it, the amount, the note and the time are added. */
  describe: (move: Entry['move']) => string;
  /** The names of the deal's two sides. */
  parties: Record<Exclude<Entry['by'], 'system' | 'admin'>, string>;
}

export function Timeline<Entry extends TimelineEntry>({
  entries,
  describe,
  parties,
}: Props<Entry>): ReactNode {
  const { t, euros, dateTime } = useLocale();
  const names: Record<string, string> = { ...parties, admin: t('support.title') };
  return (
    <FactsBox title={t('deals.timeline')}>
      <Stack role="list" gap="none">
        {entries.map((entry, index) => {
          const isLatest = index === entries.length - 1;
          return (
            <Row key={index} role="listitem" accessible gap="md" style={styles.entry}>
              <View style={styles.rail}>
                <View style={styles.dot(isLatest)} />
                {!isLatest && <View style={styles.line} />}
              </View>
              <Stack fill gap="xs" style={!isLatest && styles.spaced}>
                <Row spread wrap gap="xs">
                  <AppText bold={isLatest}>{describe(entry.move)}</AppText>
                  {entry.priceCents !== null && (
                    <AppText bold={isLatest}>{euros(entry.priceCents)}</AppText>
                  )}
                </Row>
                {entry.note && (
                  <AppText size="small">{t('deals.quoted', { note: entry.note })}</AppText>
                )}
                <Row spread wrap gap="xs">
                  <AppText size="small" color="muted">
                    {names[entry.by] ?? t('app.name')}
                  </AppText>
                  <AppText size="small" color="muted">
                    {dateTime(entry.createdAt)}
                  </AppText>
                </Row>
              </Stack>
            </Row>
          );
        })}
      </Stack>
    </FactsBox>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: { alignItems: 'stretch' },
  spaced: { paddingBottom: theme.space.lg },
  rail: { alignItems: 'center' },
  dot: (isLatest: boolean) => ({
    width: 10,
    height: 10,
    marginVertical: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: isLatest ? theme.colors.accent : theme.colors.border,
  }),
  line: { flex: 1, width: 1, backgroundColor: theme.colors.border },
}));
