import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useDraftStore } from '../../src/stores/drafts';
import { pressButton } from '../support/actions';
import { buildDraft } from '../support/draftFixtures';
import { createRefusal, dropConnection, withholdResponse } from '../support/fakeServer';
import { buildAccount, buildRequest } from '../support/fixtures';
import { getCurrentRoute, navigateTo, renderApp, waitForRoute } from '../support/renderApp';
import { signIn } from '../support/signIn';
import { createWizardServer, getButton, getDraft, openWizard } from '../support/wizardDriver';

const SUBMIT_LABEL = 'Valider la demande';

async function openSubmitStep(server: ReturnType<typeof createWizardServer>) {
  const app = await openWizard({}, { server });
  await waitFor(() => expect(getButton(SUBMIT_LABEL)).toBeEnabled());
  return app;
}

async function submitDraft(server: ReturnType<typeof createWizardServer>) {
  const app = await openSubmitStep(server);
  await pressButton(SUBMIT_LABEL);
  return app;
}

test('a double tap submits once', async () => {
  const server = createWizardServer();
  server.on('POST /requests', buildRequest());
  await openSubmitStep(server);
  const button = getButton(SUBMIT_LABEL);

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitForRoute('RequestSubmitted');
  expect(server.getCalls('POST /requests')).toHaveLength(1);
});

test('going offline disables the submit', async () => {
  const { setOnline } = await openSubmitStep(createWizardServer());

  await setOnline(false);

  expect(getButton(SUBMIT_LABEL)).toBeDisabled();
});

async function openUnreachableSubmitStep() {
  const server = createWizardServer();
  server.on('GET /me', () => {
    server.on('GET /me', dropConnection);
    return buildAccount();
  });
  await openWizard({}, { server });
  await screen.findByText('Connexion nécessaire pour envoyer');
  return server;
}

test('an unreachable server disables the submit', async () => {
  await openUnreachableSubmitStep();

  expect(getButton(SUBMIT_LABEL)).toBeDisabled();
});

test('a retry that reaches the server enables the submit', async () => {
  const server = await openUnreachableSubmitStep();
  server.on('GET /me', buildAccount());

  await pressButton('Réessayer');

  await waitFor(() => expect(getButton(SUBMIT_LABEL)).toBeEnabled());
});

test.each([
  ['a lost response', dropConnection],
  ['a server error', createRefusal(500, { code: 'internal_error', message: 'Erreur.' })],
])('%s locks the draft while the submit may still commit', async (_, reply) => {
  const server = createWizardServer();
  server.on('POST /requests', reply);
  server.on('GET /requests/{id}', createRefusal(404, { code: 'not_found', message: 'Absente.' }));
  await submitDraft(server);

  await waitFor(() => expect(server.getCalls('GET /requests/{id}')).not.toHaveLength(0));
  await screen.findByText(/L’envoi n’a pas été confirmé/);

  expect(getDraft()?.isOutcomeUnknown).toBe(true);
  expect(screen.queryByRole('button', { name: 'Étape précédente' })).toBeNull();
});

test.each([
  ['a lost response', dropConnection],
  ['an ID conflict', createRefusal(409, { code: 'idempotency_conflict', message: 'Déjà reçue.' })],
])('%s is resolved without a tap when the server has the request', async (_, reply) => {
  const server = createWizardServer();
  server.on('POST /requests', reply);
  server.on('GET /requests/{id}', buildRequest());
  await openSubmitStep(server);

  fireEvent.press(getButton(SUBMIT_LABEL));

  await waitForRoute('RequestSubmitted');
  expect(getDraft()).toBeUndefined();
});

test('a submit interrupted by a kill is completed at the next launch', async () => {
  const server = createWizardServer();
  server.on('POST /requests', withholdResponse);
  const { restartApp } = await submitDraft(server);
  server.on('GET /requests/{id}', buildRequest());

  await restartApp();

  await waitFor(() => expect(server.getCalls('GET /requests/{id}')).not.toHaveLength(0));
  await waitFor(() => expect(getDraft()).toBeUndefined());
});

async function completeSubmitBelowLegalScreen() {
  const server = createWizardServer();
  server.on('POST /requests', dropConnection);
  server.on('GET /requests/{id}', dropConnection);
  await submitDraft(server);
  await navigateTo('Legal');
  server.on('GET /requests/{id}', buildRequest());
  await waitFor(() => expect(getDraft()).toBeUndefined());
}

test('a submit that completes below another screen leaves that screen open', async () => {
  await completeSubmitBelowLegalScreen();

  expect(getCurrentRoute()?.name).toBe('Legal');
});

test('a submit that completed below another screen shows its outcome on return', async () => {
  await completeSubmitBelowLegalScreen();

  await pressButton('Retour');

  await waitForRoute('RequestSubmitted');
});

test('a draft whose submit met an expired session is back after sign-in', async () => {
  const server = createWizardServer();
  server.on('POST /requests', createRefusal(401, { code: 'unauthorized', message: 'Expirée.' }));
  await openSubmitStep(server);
  fireEvent.press(getButton(SUBMIT_LABEL));
  await waitForRoute('Onboarding');

  await signIn(server);

  expect(getDraft()).toMatchObject({ step: 'submit', signature: buildDraft().signature });
});

test('a draft is unlocked when the server lacks its request after the timeout', async () => {
  await renderApp();
  const updatedAt = new Date(Date.now() - 20_000).toISOString();

  await act(async () =>
    useDraftStore.setState({ drafts: [buildDraft({ isOutcomeUnknown: true, updatedAt })] }),
  );

  await waitFor(() => expect(getDraft()?.isOutcomeUnknown).toBe(false));
});

test('an unavailable form leaves the draft ready for another try', async () => {
  const server = createWizardServer();
  const refusal = { code: 'form_unavailable', message: 'Formulaire indisponible.' };
  server.on('POST /requests', createRefusal(503, refusal));

  await submitDraft(server);

  await screen.findByText(refusal.message);
  expect(getButton(SUBMIT_LABEL)).toBeEnabled();
});

test('a refusal for lack of credit leads to the credit step', async () => {
  const server = createWizardServer();
  server.on('POST /requests', () => {
    server.on('GET /me', buildAccount({ creditCount: 0 }));
    return createRefusal(409, { code: 'no_credit', message: 'Plus de crédit.' });
  });
  await submitDraft(server);

  await pressButton('Obtenir un crédit');

  expect(await screen.findByText('Il vous faut un crédit')).toBeOnTheScreen();
});

test('a refused duplicate is submitted again with a confirmation', async () => {
  const server = createWizardServer();
  server.on('POST /requests', ({ body }) =>
    body.confirmDuplicate
      ? buildRequest()
      : createRefusal(409, { code: 'duplicate_request', message: 'Déjà demandée.' }),
  );
  await submitDraft(server);

  await pressButton('Confirmer la nouvelle demande');

  await waitForRoute('RequestSubmitted');
});

test('a limit that is reached at submit blocks it until the next date', async () => {
  const server = createWizardServer();
  const refusal = { code: 'weekly_limit', message: 'Limite atteinte.' } as const;
  const reachedLimit = { ...refusal, nextRequestAt: '2099-01-14T12:00:00Z' };
  server.on('POST /requests', () => {
    server.on('GET /me', buildAccount({ quota: { ...buildAccount().quota, reachedLimit } }));
    return createRefusal(429, refusal);
  });

  await submitDraft(server);

  await screen.findByText(/Prochaine demande possible.*2099/);
  expect(getButton(SUBMIT_LABEL)).toBeDisabled();
});
