import '../../src/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { ErrorBoundary, Text } from '../../src/components/ui';
import { paperTheme } from '../../src/theme';

test('retry renders a tree that had thrown', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Content</Text>;
  }
  render(
    <PaperProvider theme={paperTheme}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </PaperProvider>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Réessayer' });
  shouldThrow = false;
  fireEvent.press(retryButton);

  expect(screen.getByText('Content')).toBeVisible();
});
