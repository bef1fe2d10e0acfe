import { judgeMove, type Flow } from '@marketplace/contract/flow';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useOnline } from '../../lib/online';
import { Button, type ButtonKind } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { OfflineReason } from '../ui/States';

/** The moves that a deal's reader may make now. */
export function allowedMoves<
  Status extends string,
  Move extends string,
  Role extends string,
  Facts,
>(
  flow: Flow<Status, Move, Role, Facts>,
  deal: NoInfer<Facts & { status: Status; role: Role }>,
): Move[] {
  const moves = new Set(flow.steps.map(({ move }) => move));
  return [...moves].filter((move) => judgeMove(flow, deal, move, deal.role).outcome === 'allowed');
}

export interface MoveChoice<Move> {
  move: Move;
  /** Names the amount, if the move is about one. */
  label: string;
  /** `outline` unless given. Any other has a line to itself. */
  kind?: ButtonKind;
  /** Asks once, and makes the move. */
  sheet: (onClose: () => void) => ReactNode;
}

interface Props<Move> {
  allowed: Move[];
  choices: MoveChoice<NoInfer<Move>>[];
}

export function MoveButtons<Move extends string>({ allowed, choices }: Props<Move>): ReactNode {
  const isOnline = useOnline();
  const [asking, setAsking] = useState<Move>();
  const offered = choices.filter(({ move }) => allowed.includes(move));

  return (
    <Stack gap="sm">
      <Row wrap style={styles.buttons}>
        {offered.map(({ move, label, kind = 'outline' }) => (
          <Button
            key={move}
            label={label}
            kind={kind}
            disabled={!isOnline}
            style={styles.button(kind !== 'outline')}
            onPress={() => setAsking(move)}
          />
        ))}
      </Row>
      <OfflineReason />
      {offered.find(({ move }) => move === asking)?.sheet(() => setAsking(undefined))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: (alone: boolean) => ({ flexGrow: 1, flexShrink: 1, minWidth: alone ? '100%' : '40%' }),
});
