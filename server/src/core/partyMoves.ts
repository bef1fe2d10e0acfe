import type { Caller } from './caller';
import type { FlowEngine } from './flowEngine';
import type { Commit } from './handlers';
import type { Transaction } from './transaction';

interface MoveRequest<Input> {
  caller: Caller;
  params: { id: string };
  body: Input;
  commit: Commit;
}

/** Gives the handler of each move in a flow: the caller makes it, and reads what it left. */
export function partyMoves<Move, Input, Answer extends object>(
  makeMove: FlowEngine<unknown, Move, Input>['move'],
  read: (tx: Transaction, id: string, userId: string) => Promise<Answer>,
): (move: Move) => (request: MoveRequest<Input>) => Promise<Answer> {
  return (move) =>
    ({ caller: { userId }, params: { id }, body, commit }) =>
      commit(async (tx) => {
        await makeMove(tx, id, move, { userId }, body);
        return read(tx, id, userId);
      });
}
