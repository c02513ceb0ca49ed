import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  attachAccountStores,
  createAccountStore,
  eraseAccountStorage,
} from '../../src/stores/accountStore';
import { hideSnackbar, useSnackbarStore } from '../../src/stores/snackbar';

const KEY = 'account/first/store/notes';

const useNoteStore = createAccountStore({
  name: 'notes',
  version: 2,
  schema: z.object({ notes: z.array(z.string()) }),
  initialData: { notes: [] },
  migrate: (data) => ({ notes: [z.object({ note: z.string() }).parse(data).note] }),
  createActions: (set, get) => ({
    addNote: (note: string) => set({ notes: [...get().notes, note] }),
  }),
});

let controller = new AbortController();

async function openAccount(userId: string) {
  controller.abort();
  controller = new AbortController();
  await attachAccountStores(userId, controller.signal);
}

beforeEach(async () => {
  hideSnackbar();
  await AsyncStorage.clear();
});

test('data of an earlier version is migrated', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify({ version: 1, data: { note: 'old' } }));
  await openAccount('first');

  expect(useNoteStore.getState().notes).toEqual(['old']);
});

test.each([
  ['malformed JSON', '{"version":2,'],
  ['data that fails the schema', '{"version":2,"data":{"notes":7}}'],
  ['data of a later version', '{"version":3,"data":{"notes":["new"]}}'],
])('%s is set aside, not overwritten', async (_, text) => {
  await AsyncStorage.setItem(KEY, text);
  await openAccount('first');
  useNoteStore.getState().addNote('fresh');
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(useNoteStore.getState().notes).toEqual(['fresh']);
  expect(entries).toContainEqual([expect.stringContaining(`${KEY}/invalid/`), text]);
});

test('a value that could not be read is not overwritten', async () => {
  await openAccount('first');
  useNoteStore.getState().addNote('kept');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));
  await openAccount('first');
  useNoteStore.getState().addNote('unsaved');
  await openAccount('first');

  expect(useNoteStore.getState().notes).toEqual(['kept']);
});

test('a failed save is reported to the user', async () => {
  await openAccount('first');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  useNoteStore.getState().addNote('unsaved');
  await Promise.resolve();

  expect(useSnackbarStore.getState()).toMatchObject({
    isVisible: true,
    message: expect.stringContaining('échoué'),
  });
});

test('a change made between two sessions does not reach the next account', async () => {
  await openAccount('first');
  controller.abort();
  useNoteStore.getState().addNote('late');
  await openAccount('second');

  expect(useNoteStore.getState().notes).toEqual([]);
});

test('erasing an account keeps the other accounts', async () => {
  for (const userId of ['first', 'first-2']) {
    await openAccount(userId);
    useNoteStore.getState().addNote(userId);
  }
  await eraseAccountStorage('first');

  expect(await AsyncStorage.getAllKeys()).toEqual(['account/first-2/store/notes']);
});
