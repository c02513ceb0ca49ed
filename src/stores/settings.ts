import { z } from 'zod';

import { LANGUAGES, type Language } from '../domain/language';
import { createPersistedStore } from './persistedStore';

const { useStore, attachStorage } = createPersistedStore({
  version: 1,
  schema: z.object({
    /** Null follows the device. */
    language: z.enum(LANGUAGES).nullable(),
    hasAcknowledgedRules: z.boolean(),
  }),
  initialData: { language: null, hasAcknowledgedRules: false },
  createActions: (set) => ({
    setLanguage: (language: Language | null) => set({ language }),
    acknowledgeRules: () => set({ hasAcknowledgedRules: true }),
  }),
});

/** The settings of the phone, shared by all accounts. */
export const useSettingsStore = useStore;

export function loadSettings(signal: AbortSignal) {
  return attachStorage('settings', signal);
}
