import { fireEvent, screen } from '@testing-library/react-native';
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

test.each([
  { route: 'SpaceHome', buttonNames: ['Quick add', 'Event'], expectedTitle: 'New event' },
  { route: 'Map', buttonNames: ['New safe zone'], expectedTitle: 'New safe zone' },
])('opens the sheet $expectedTitle from $route', async ({ route, buttonNames, expectedTitle }) => {
  await renderScreen(SCREEN_CASES.find((screenCase) => screenCase.route === route));
  for (const name of buttonNames) fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
  expect(await screen.findByRole('heading', { name: expectedTitle }, WAIT_OPTIONS)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByRole('heading', { name: expectedTitle })).toBeNull();
});
