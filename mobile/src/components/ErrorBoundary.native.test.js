import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppearanceContext, RuntimeContext } from '../context/contexts.js';
import { i18n, initializeTranslations } from '../i18n/index.js';
import { PALETTES } from '../theme/index.js';
import ErrorBoundary from './ErrorBoundary.js';

test('reports a rendering error, and mounts its children again after onReset when Try again is pressed', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  initializeTranslations({ languageTag: 'en-GB' });
  const renderError = new Error('Rendering failed');
  const reportError = jest.fn();
  const onReset = jest.fn();
  function FailingScreen() {
    if (onReset.mock.calls.length === 0) throw renderError;
    return <Text>Recovered</Text>;
  }
  render(
    <I18nextProvider i18n={i18n}>
      <RuntimeContext value={{ services: { crashReporter: { reportError } } }}>
        <AppearanceContext value={{ palette: PALETTES.dark, textScale: 1 }}>
          <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <ErrorBoundary onReset={onReset}>
              <FailingScreen />
            </ErrorBoundary>
          </SafeAreaInsetsContext>
        </AppearanceContext>
      </RuntimeContext>
    </I18nextProvider>,
  );
  expect(await screen.findByText(/This screen stopped working/)).toBeOnTheScreen();
  expect(reportError.mock.calls).toEqual([[renderError]]);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
