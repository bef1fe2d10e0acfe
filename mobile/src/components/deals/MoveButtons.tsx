import type { Verdict } from '@marketplace/contract/flow';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { AppText } from '../ui/AppText';
import { Button, type ButtonKind } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { OfflineReason } from '../ui/States';

export interface MoveChoice<Move> {
  move: Move;
  /** Names the amount, if the move is about one. */
  label: string;
  /** `outline` unless given. A `primary` one has a line to itself. */
  kind?: ButtonKind;
  /** Asks once, and makes the move. */
  sheet: (onClose: () => void) => ReactNode;
}

interface Props<Move> {
  choices: MoveChoice<Move>[];
  /** `judgeMove` for this record and reader. */
  judge: (move: Move) => Verdict<string>;
}

/** The moves that are the reader's now. One that is blocked stays, disabled, with the reason. */
export function MoveButtons<Move extends string>({ choices, judge }: Props<Move>): ReactNode {
  const { t } = useLocale();
  const isOnline = useOnline();
  const [asking, setAsking] = useState<Move>();

  const offered = choices.flatMap((choice) => {
    const verdict = judge(choice.move);
    if (verdict.outcome === 'blocked') return { ...choice, obstacle: t(verdict.reason) };
    return verdict.outcome === 'allowed' ? { ...choice, obstacle: undefined } : [];
  });
  if (offered.length === 0) return null;
  const obstacles = new Set(offered.flatMap(({ obstacle }) => obstacle ?? []));

  return (
    <Stack gap="sm">
      <Row wrap>
        {offered.map(({ move, label, kind = 'outline', obstacle }) => (
          <Button
            key={move}
            label={label}
            kind={kind}
            disabled={!isOnline || obstacle !== undefined}
            style={styles.button(kind === 'primary')}
            onPress={() => setAsking(move)}
          />
        ))}
      </Row>
      {[...obstacles].map((obstacle) => (
        <AppText key={obstacle} size="small" color="muted" centered>
          {obstacle}
        </AppText>
      ))}
      <OfflineReason />
      {offered.find(({ move }) => move === asking)?.sheet(() => setAsking(undefined))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: (alone: boolean) => ({ flexGrow: 1, flexShrink: 1, minWidth: alone ? '100%' : '40%' }),
});
