import { openDraft, type Draft, type DraftName } from '../../lib/drafts/draft';
import { useObservable } from '../../lib/observable';
import { useSession } from '../../lib/session';

/** The signed-in person's draft. `edition` changes whenever it is emptied or replaced. */
export function useDraft<Values extends object>(
  name: DraftName,
): { draft: Draft<Values>; edition: number } {
  const draft = openDraft<Values>(useSession().user.id, name);
  return { draft, edition: useObservable(draft.edition) };
}
