import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Parcel } from '../domain/api.gen';
import { createDraft, type Draft, type DraftChange, draftSchema } from '../domain/draft';
import { createAccountStore } from './accountStore';

/** The requests that the server does not have yet, at most one a parcel, latest change first. */
export const useDraftStore = createAccountStore({
  name: 'drafts',
  version: 1,
  schema: z.object({ drafts: z.array(draftSchema) }),
  initialData: { drafts: [] },
  createActions: (set, get) => {
    const findDraft = (id: string) => get().drafts.find((draft) => draft.id === id);
    const getOtherDrafts = (id: string) => get().drafts.filter((draft) => draft.id !== id);
    const saveDraft = (draft: Draft) =>
      set({
        drafts: [{ ...draft, updatedAt: new Date().toISOString() }, ...getOtherDrafts(draft.id)],
      });
    const removeDraft = (id: string) => set({ drafts: getOtherDrafts(id) });

    return {
      findDraft,
      /** Returns the ID of the parcel's draft, which is created when there is none. */
      openDraft(parcel: Parcel): string {
        const existing = get().drafts.find((draft) => draft.parcel.id === parcel.id);
        if (existing) return existing.id;
        const draft = createDraft(randomUUID(), parcel, new Date());
        saveDraft(draft);
        return draft.id;
      },
      /** Does nothing while the outcome of a submit is unknown. */
      updateDraft(id: string, change: DraftChange) {
        const draft = findDraft(id);
        if (!draft || draft.isOutcomeUnknown) return;
        saveDraft({ ...draft, ...change });
      },
      /** Cancels a draft. Does nothing while the outcome of a submit is unknown. */
      deleteDraft(id: string) {
        if (!findDraft(id)?.isOutcomeUnknown) removeDraft(id);
      },
      setOutcomeUnknown(id: string, isOutcomeUnknown: boolean) {
        const draft = findDraft(id);
        if (draft) saveDraft({ ...draft, isOutcomeUnknown });
      },
      /** Removes a draft that the server has stored as a request. */
      completeDraft: removeDraft,
    };
  },
});
