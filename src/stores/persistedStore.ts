import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi } from 'zustand';

import { i18n } from '../i18n';
import { showSnackbar } from './snackbar';

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export type StoreDefinition<Data, Actions> = {
  /** Increment it, and supply `migrate`, when `schema` stops accepting stored data. */
  version: number;
  schema: z.ZodType<Data>;
  initialData: NoInfer<Data>;
  /** Converts the data of an earlier version. The result is validated against `schema`. */
  migrate?: (data: unknown, storedVersion: number) => unknown;
  createActions: (set: StoreApi<NoInfer<Data>>['setState'], get: () => NoInfer<Data>) => Actions;
};

function reportSaveFailure() {
  showSnackbar(i18n.t('error.storage'));
}

/** A value that cannot be parsed is moved to another key, where a later release can recover it. */
async function readData<Data>(key: string, definition: StoreDefinition<Data, unknown>) {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return definition.initialData;
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > definition.version) throw new Error(`${key} has the later version ${version}.`);
    const { migrate } = definition;
    return definition.schema.parse(
      migrate && version < definition.version ? migrate(data, version) : data,
    );
  } catch {
    await AsyncStorage.setItem(`${key}/invalid/${Date.now()}`, text);
    await AsyncStorage.removeItem(key);
    return definition.initialData;
  }
}

/** A zustand store that is saved after each change, under the key given to `attachStorage`. */
export function createPersistedStore<Data extends object, Actions extends object>(
  definition: StoreDefinition<Data, Actions>,
) {
  const useStore = create<Data & Actions>((set, get) => ({
    ...definition.initialData,
    ...definition.createActions(set as StoreApi<Data>['setState'], get),
  }));

  /** Replaces the state with the value of `key`. Once `signal` aborts, nothing more is saved. */
  async function attachStorage(key: string, signal: AbortSignal) {
    const data = await readData(key, definition).catch(() => undefined);
    if (signal.aborted) return;
    useStore.setState({ ...useStore.getInitialState(), ...data }, true);

    const unsubscribe = useStore.subscribe((state) => {
      // After a failed read, a write would destroy a value that may be intact.
      if (data === undefined) return reportSaveFailure();
      // JSON.stringify omits the actions.
      const text = JSON.stringify({ version: definition.version, data: state });
      AsyncStorage.setItem(key, text).catch(reportSaveFailure);
    });
    signal.addEventListener('abort', () => {
      unsubscribe();
      useStore.setState(useStore.getInitialState(), true);
    });
  }

  return { useStore, attachStorage };
}
