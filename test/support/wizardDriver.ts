import { act, screen, waitFor } from '@testing-library/react-native';

import type { Draft } from '../../src/domain/draft';
import { useDraftStore } from '../../src/stores/drafts';
import { buildDraft } from './draftFixtures';
import { createFakeServer } from './fakeServer';
import { buildOffice, REQUEST_ID } from './fixtures';
import { navigateTo, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** A server for a commune with one postal office. */
export function createWizardServer() {
  const server = createFakeServer();
  server.on('GET /offices', { offices: [buildOffice()] });
  server.on('GET /parcels/{id}/recent-request', {});
  server.on('POST /requests/preview', new Uint8Array([1, 2, 3]));
  return server;
}

/** Opens the wizard on `buildDraft(overrides)`. */
export async function openWizard(overrides: Partial<Draft> = {}, options: RenderOptions = {}) {
  const app = await renderApp({ server: createWizardServer(), ...options });
  await act(async () => useDraftStore.setState({ drafts: [buildDraft(overrides)] }));
  await navigateTo('NewRequest', { draftId: REQUEST_ID });
  return app;
}

export function getDraft() {
  return useDraftStore.getState().findDraft(REQUEST_ID);
}

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

/** The wizard ignores taps for a moment after it changes step. */
export async function waitForStepChange() {
  await waitFor(() =>
    expect(screen.getByTestId('wizard-step')).toHaveProp('pointerEvents', 'auto'),
  );
}
