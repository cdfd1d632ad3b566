import './mockNativeModules.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { BackHandler, KeyboardAvoidingView, Platform, TextInput } from 'react-native';
import { SCREEN_CASES } from '../support/screenCases.js';
import { bootApp, renderScreen, WAIT_OPTIONS } from './bootApp.js';

/** This screen replaces the navigator, so it has no route. */
const PROFILE_CASE = { route: 'CompleteProfile', path: 'spaces', user: 'withoutProfile', text: /should we call you/ };

beforeAll(bootApp);

/** On a screen, an input avoids the keyboard inside KeyboardAvoidingView; in a sheet, as a BottomSheetTextInput. */
function findInputsUnderKeyboard() {
  const avoidsKeyboard = (node) =>
    Boolean(node) &&
    ([KeyboardAvoidingView, BottomSheetTextInput.type].includes(node.type) || avoidsKeyboard(node.parent));
  return screen
    .UNSAFE_queryAllByType(TextInput)
    .filter((input) => !avoidsKeyboard(input))
    .map(({ props }) => props['aria-label']);
}

test('has a screen case for every route', () => {
  // A static import would load Firebase before bootApp.js has mocked it.
  const { FEATURES } = require('../../mobile/src/navigation/features/index.js');
  const routeNames = FEATURES.flatMap(({ routes }) => routes.map(({ name }) => name));
  expect(new Set(SCREEN_CASES.map(({ route }) => route))).toEqual(new Set(routeNames));
});

test.each([...SCREEN_CASES, PROFILE_CASE])(
  'renders $route with data and no error for user=$user',
  async (screenCase) => {
    const consoleError = jest.spyOn(console, 'error').mockClear();
    await renderScreen(screenCase);
    expect(await screen.findAllByText(screenCase.text, {}, WAIT_OPTIONS)).not.toHaveLength(0);
    expect(findInputsUnderKeyboard()).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  },
);

test.each([
  { route: 'SpaceHome', buttonNames: ['Quick add', 'Event'], expectedTitle: 'New event' },
  { route: 'Map', buttonNames: ['New safe zone'], expectedTitle: 'New safe zone' },
])('opens the sheet $expectedTitle from $route', async ({ route, buttonNames, expectedTitle }) => {
  await renderScreen(SCREEN_CASES.find((screenCase) => screenCase.route === route));
  for (const name of buttonNames) fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
  expect(await screen.findByRole('heading', { name: expectedTitle }, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(TextInput)).not.toHaveLength(0);
  expect(findInputsUnderKeyboard()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByRole('heading', { name: expectedTitle })).toBeNull();
});

test('asks before the back button or the escape gesture closes a form with changes', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(SCREEN_CASES.find(({ route }) => route === 'Settings'));
  fireEvent.press(await screen.findByText('Change name', {}, WAIT_OPTIONS));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mum');
  const input = await screen.findByDisplayValue('Mum', {}, WAIT_OPTIONS);
  if (Platform.OS === 'android') await act(async () => addBackListener.mock.lastCall[1]());
  else fireEvent(input, 'accessibilityEscape');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByText('Discard')));
  expect(screen.queryByDisplayValue('Mum')).toBeNull();
});
