import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { ApiError } from '../../lib/apiError';
import type { Draft } from '../../lib/drafts/draft';
import type { UploadQueue } from '../../lib/photos/uploadQueue';
import { sendWithPhotos, usePhotos } from '../photos/usePhotos';
import { useSchemaForm, type SchemaForm, type Submission } from '../ui/useSchemaForm';

interface WithPhotos {
  imageKeys: string[];
}

interface Options<Values extends object, Body> {
  draft: Draft<Values>;
  blank: Values;
  /** Its `imageKeys` is `photoTiles`, since the keys are known only once the uploads are done. */
  schema: z.ZodType<Body>;
  send: (input: { body: Body; idempotencyKey: string }) => Promise<{ id: string }>;
  /** Opens the record. The draft is empty by then. */
  onSent: (id: string) => void;
}

export interface DraftSending {
  draft: Pick<Draft, 'clear' | 'hasContent'>;
  submission: Submission;
  waitingForPhotos: boolean;
  /** Set when an earlier try, whose answer was lost, turns out to have arrived. */
  earlier: { open: () => void; sendAsWell: () => void; dismiss: () => void } | undefined;
}

/** A form that is saved as it is typed. Render it with the draft's `edition` as its key. */
export function useDraftForm<Values extends WithPhotos, Body extends WithPhotos>({
  draft,
  blank,
  schema,
  send,
  onSent,
}: Options<Values, Body>): { form: SchemaForm<Values>; queue: UploadQueue; sending: DraftSending } {
  const queue = usePhotos(draft.photos);
  const [defaultValues] = useState(() => ({ ...blank, ...draft.values }));
  const [waitingForPhotos, setWaitingForPhotos] = useState(false);
  const [earlierId, setEarlierId] = useState<string>();

  function finish(id: string): void {
    draft.clear();
    onSent(id);
  }

  async function sendDraft(): Promise<void> {
    setEarlierId(undefined);
    setWaitingForPhotos(draft.photos.tiles.some(({ uploaded }) => !uploaded));
    try {
      const { id } = await sendWithPhotos(queue, (imageKeys) => {
        setWaitingForPhotos(false);
        // What was typed during the wait counts too.
        const { data } = schema.safeParse(form.state.values);
        if (!data) throw ApiError.of('errors.invalid');
        return send({ body: { ...data, imageKeys }, idempotencyKey: draft.keyForSending() });
      });
      finish(id);
    } catch (error) {
      setWaitingForPhotos(false);
      if (error instanceof ApiError && error.recordId) setEarlierId(error.recordId);
      else throw error;
    }
  }

  const { form, submission } = useSchemaForm({ schema, defaultValues, onSubmit: sendDraft });

  const { store } = form;
  useEffect(() => {
    const edition = draft.edition.get();
    let saved = store.state.values;
    const { unsubscribe } = store.subscribe(() => {
      const { values } = store.state;
      if (values !== saved && edition === draft.edition.get()) draft.saveValues((saved = values));
    });
    return unsubscribe;
  }, [draft, store]);

  function sendAsWell(): void {
    draft.renewKey();
    submission.submit();
  }

  const dismiss = (): void => setEarlierId(undefined);
  const earlier = earlierId ? { open: () => finish(earlierId), sendAsWell, dismiss } : undefined;
  return { form, queue, sending: { draft, submission, waitingForPhotos, earlier } };
}
