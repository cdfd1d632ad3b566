import { screen } from '@testing-library/react-native';
import { SCREEN_CASES } from '../support/screenCases.js';
import { bootApp, renderScreen, WAIT_OPTIONS } from './bootApp.js';

beforeAll(bootApp);

test('has a screen case for every route', () => {
  // A static import would load Firebase before bootApp.js has mocked it.
  const { FEATURES } = require('../../mobile/src/navigation/features/index.js');
  const routeNames = FEATURES.flatMap(({ routes }) => routes.map(({ name }) => name));
  expect(new Set(SCREEN_CASES.map(({ route }) => route))).toEqual(new Set(routeNames));
});

test.each(SCREEN_CASES)('renders $route with data and no error for user=$user', async (screenCase) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  await renderScreen(screenCase);
  expect(await screen.findAllByText(screenCase.text, {}, WAIT_OPTIONS)).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
