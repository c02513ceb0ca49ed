import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../support/actions';
import { createRefusal } from '../support/fakeServer';
import { buildAccount, buildOffice } from '../support/fixtures';
import { advanceTimers, waitForRoute } from '../support/renderApp';
import {
  createWizardServer,
  getButton,
  getDraft,
  openWizard,
  waitForStepChange,
} from '../support/wizardDriver';

afterEach(() => jest.restoreAllMocks());

test('continuing without a choice keeps the nearest of several offices', async () => {
  const server = createWizardServer();
  server.on('GET /offices', {
    offices: [buildOffice({ id: 'near' }), buildOffice({ id: 'far' })],
  });
  await openWizard({ step: 'parcel' }, { server });
  await screen.findByRole('radio', { checked: true });

  await pressButton('Continuer');

  expect(getDraft()).toMatchObject({ step: 'reason', officeId: 'near' });
});

async function openRepeatRequest() {
  const server = createWizardServer();
  server.on('GET /parcels/{id}/recent-request', { submittedAt: '2027-01-04T08:12:00Z' });
  await openWizard({ step: 'parcel' }, { server });
  await screen.findByRole('checkbox');
}

test('an unconfirmed repeat within 30 days does not continue', async () => {
  await openRepeatRequest();

  await pressButton('Continuer');

  expect(getDraft()?.step).toBe('parcel');
});

test('a confirmed repeat continues', async () => {
  await openRepeatRequest();

  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Continuer');

  expect(getDraft()).toMatchObject({ step: 'reason', confirmDuplicate: true });
});

test('a canvassing text blocks Continue', async () => {
  await openWizard({ step: 'reason', reasonText: 'publipostage de voisins' });

  expect(getButton('Continuer')).toBeDisabled();
});

test('a text that is too short is reported on Continue', async () => {
  await openWizard({ step: 'reason', reasonText: 'Un arbre' });

  await pressButton('Continuer');

  expect(screen.getByRole('alert')).toHaveTextContent('Écrivez au moins 20 caractères.');
});

test('a text without a selected reason does not continue', async () => {
  await openWizard({ step: 'reason', reason: undefined });

  await pressButton('Continuer');

  expect(getDraft()?.step).toBe('reason');
});

test('an account without a credit cannot leave the credit step', async () => {
  await openWizard({ step: 'credit' }, { account: buildAccount({ creditCount: 0 }) });

  expect(getButton('Continuer')).toBeDisabled();
});

test('a credit does not override a legal limit', async () => {
  const account = buildAccount({ creditCount: 2 });
  account.quota.reachedLimit = {
    code: 'monthly_limit',
    message: 'Limite atteinte.',
    nextRequestAt: '2099-01-31T23:00:00Z',
  };
  await openWizard({ step: 'credit' }, { account });

  expect(getButton('Continuer')).toBeDisabled();
});

test('a stroke is saved in pad coordinates', async () => {
  await openWizard({ step: 'mandate', signature: [] });
  const nativeEvent = { layout: { width: 400, height: 200 } };
  await act(async () => fireEvent(screen.getByTestId('signature-pad'), 'layout', { nativeEvent }));
  // The gesture is enabled from a timer.
  await advanceTimers(0);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { x: 40, y: 100 },
      { x: 40, y: 100 },
      { x: 200, y: 50 },
      { x: 200, y: 50 },
    ]),
  );

  expect(getDraft()?.signature).toEqual([
    [
      { x: 0.1, y: 0.5 },
      { x: 0.5, y: 0.25 },
    ],
  ]);
});

test('a signature of fewer than ten points does not continue', async () => {
  await openWizard({ step: 'mandate', signature: [[{ x: 0.5, y: 0.5 }]] });

  await pressButton('Voir le formulaire rempli');

  expect(screen.getByRole('alert')).toHaveTextContent(/trop courte/);
});

test('the mandate can be signed without drawing', async () => {
  await openWizard({ step: 'mandate', signature: [] });

  await pressButton('Signer de mes initiales');
  await pressButton('Voir le formulaire rempli');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a step that was opened from the recap continues to the recap', async () => {
  await openWizard({ step: 'submit' });
  await pressButton(/Voisinage/);
  await waitForStepChange();

  await pressButton('Continuer');

  expect(getDraft()?.step).toBe('submit');
});

test('a refused reason text leads from the preview to its field', async () => {
  const server = createWizardServer();
  const refusal = { code: 'unsupported_character', message: 'Retirez 🌳.', field: 'reasonText' };
  server.on('POST /requests/preview', createRefusal(400, refusal));
  await openWizard({ step: 'preview' }, { server });

  await pressButton('Corriger le motif');

  expect(screen.getByLabelText('Expliquez en quelques mots')).toHaveProp(
    'accessibilityHint',
    refusal.message,
  );
});

test('a refused name leads from the preview to the profile', async () => {
  const server = createWizardServer();
  const refusal = { code: 'unsupported_character', message: 'Retirez 李.', field: 'fullName' };
  server.on('POST /requests/preview', createRefusal(400, refusal));
  await openWizard({ step: 'preview' }, { server });

  await pressButton('Corriger mon profil');

  await waitForRoute('EditProfile');
});

test('a double tap on Continue moves one step only', async () => {
  await openWizard({ step: 'reason' });

  fireEvent.press(screen.getByText('Continuer'));
  fireEvent.press(screen.getByText('Continuer'));

  await screen.findByText('Vous pouvez continuer');
  expect(getDraft()?.step).toBe('credit');
});

test('Android back goes one step back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openWizard({ step: 'mandate' });

  await act(async () => addListener.mock.lastCall?.[1]({} as never));

  expect(getDraft()?.step).toBe('credit');
});

test('closing keeps the draft', async () => {
  await openWizard({ step: 'reason' });

  await pressButton('Fermer');
  await waitForRoute('Map');

  expect(getDraft()?.step).toBe('reason');
});

test('closing says where the draft is', async () => {
  await openWizard({ step: 'reason' });

  await pressButton('Fermer');

  expect(await screen.findByText('Brouillon enregistré dans Demandes.')).toBeOnTheScreen();
});

test('closing an untouched draft deletes it', async () => {
  await openWizard({ step: 'parcel', reason: undefined, reasonText: '', signature: [] });

  await pressButton('Fermer');

  await waitFor(() => expect(getDraft()).toBeUndefined());
});
