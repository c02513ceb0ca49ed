import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../support/actions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

async function openRulesPage() {
  const app = await renderApp({ signedIn: false });
  const contentOffset = { x: 2 * Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });
  return app;
}

async function acknowledgeRules() {
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Continuer');
}

test('the last page states the four rules', async () => {
  await openRulesPage();

  for (const rule of [
    /5 demandes par semaine/,
    /Aucun démarchage/,
    /Gratuit/,
    /pas l’administration/,
  ]) {
    expect(screen.getByText(rule)).toBeVisible();
  }
});

test('continuing is disabled until the rules are ticked', async () => {
  await openRulesPage();

  expect(screen.getByRole('button', { name: 'Continuer' })).toBeDisabled();
});

test('acknowledged rules are not shown at the next launch', async () => {
  const { restartApp } = await openRulesPage();
  await acknowledgeRules();
  await restartApp();

  expect(getCurrentRoute()?.name).toBe('SignIn');
});

test.each([
  ['en', 'Who owns'],
  ['de', 'À qui est'],
])('a device in "%s" shows "%s"', async (language, headline) => {
  await renderApp({ signedIn: false, language });

  expect(screen.getByText(headline)).toBeVisible();
});
