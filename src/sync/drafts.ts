import type { TicketDraft } from '@/domain/ticketOperations';
import type { PhotoService } from '@/services/photos/types';
import type { DriverStore } from '@/store/driver';

import type { Records } from './records';

const DRAFT_RECORD = 'draft';

/** The one load ticket that is being entered. It outlives the process, with its id and photo. */
export function createDrafts(photos: PhotoService, records: Records, store: DriverStore) {
  const isSubmitted = ({ ticketId }: TicketDraft) =>
    store.getState().work.tickets.some(({ id }) => id === ticketId);

  /** Ignores a submitted draft. The next load would otherwise reuse its id, and count as a repeat. */
  async function saveDraft(draft: TicketDraft): Promise<void> {
    if (isSubmitted(draft)) return;
    const replacedPhotoName = store.getState().draft?.photoName;
    await records.writeRecord(DRAFT_RECORD, draft);
    store.setState({ draft });
    if (replacedPhotoName && replacedPhotoName !== draft.photoName) {
      await photos.deletePhoto(replacedPhotoName);
    }
  }

  /** Forgets a draft that is now in the queue. A record that stays behind is ignored by `load`. */
  async function releaseDraft(): Promise<void> {
    store.setState({ draft: null });
    await records.removeRecord(DRAFT_RECORD).catch(() => {});
  }

  async function discardDraft(): Promise<void> {
    const photoName = store.getState().draft?.photoName;
    await records.removeRecord(DRAFT_RECORD);
    store.setState({ draft: null });
    if (photoName) await photos.deletePhoto(photoName);
  }

  /** Call this after the queue has loaded. */
  async function load(): Promise<void> {
    const draft = await records.readRecord<TicketDraft>(DRAFT_RECORD);
    if (!draft) return;
    if (isSubmitted(draft)) return releaseDraft();
    store.setState({ draft });
  }

  /** Attaches the photo of a camera session during which Android destroyed the app. */
  async function recoverPhoto(): Promise<void> {
    const { draft } = store.getState();
    const photoName = draft && (await photos.recoverPhoto());
    if (draft && photoName) await saveDraft({ ...draft, photoName });
  }

  return { load, saveDraft, releaseDraft, discardDraft, recoverPhoto };
}

export type Drafts = ReturnType<typeof createDrafts>;
