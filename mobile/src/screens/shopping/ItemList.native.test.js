import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppearanceContext, RuntimeContext, SessionContext, SpaceContext } from '../../context/contexts.js';
import { createSession } from '../../store/createSession.js';
import { createOverlayStore } from '../../store/overlays.js';
import { addListItems, getListItems } from '../../store/shopping.js';
import { createMemoryStorage } from '../../sync/testing/createMemoryStorage.js';
import { PALETTES } from '../../theme/index.js';
import ItemList from './ItemList.js';
import ItemSummary from './ItemSummary.js';
import { useList } from './useList.js';

jest.mock('./ItemSummary.js', () => ({
  ...jest.requireActual('./ItemSummary.js'),
  __esModule: true,
  default: jest.fn(() => null),
}));
jest.mock('../../components/Icon.js', () => () => null);
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: String }) }));
jest.mock('../../api/createSyncTransport.js', () => ({
  createSyncTransport: () => ({ fetchServerTime: () => new Promise(() => {}) }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 56 }),
}));

const LIST = { spaceId: 'home', listId: 'shopping' };

function ShoppingList() {
  return <ItemList list={useList(LIST.listId).list} />;
}

let session;

/** Renders "Item 0" to "Item 199" in a session that never connects. */
beforeEach(async () => {
  jest.useFakeTimers();
  let idCount = 0;
  const services = {
    asyncStorage: createMemoryStorage(),
    clock: { now: Date.now, getMonotonicTime: Date.now },
    createId: () => `id${idCount++}`,
    crashReporter: { reportError: jest.fn() },
    haptics: { playTick: jest.fn() },
  };
  session = await createSession({ userId: 'user', services });
  addListItems(session, { ...LIST, text: Array.from({ length: 200 }, (_value, index) => `Item ${index}`).join('\n') });
  const providers = [
    [RuntimeContext, { services, overlayStore: createOverlayStore() }],
    [SessionContext, session],
    [SpaceContext, { spaceId: LIST.spaceId, membership: { userId: 'user', role: 'adult' } }],
    [AppearanceContext, { palette: PALETTES.dark, textScale: 1 }],
    [SafeAreaInsetsContext, { top: 0, right: 0, bottom: 0, left: 0 }],
  ];
  const tree = providers.reduce(
    (children, [Context, value]) => <Context value={value}>{children}</Context>,
    <ShoppingList />,
  );
  render(<GestureHandlerRootView>{tree}</GestureHandlerRootView>);
  await act(() => jest.advanceTimersByTimeAsync(1000));
});

afterEach(() => session.sync.stop());

test('renders only the ticked row, plays a haptic, and moves the row out of the window after the hold', async () => {
  ItemSummary.mockClear();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Item 2' }));
  expect(ItemSummary.mock.calls.map(([{ text, isChecked }]) => [text, isChecked])).toEqual([['Item 2', true]]);
  expect(session.services.haptics.playTick).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByRole('checkbox', { name: 'Item 2' })).toBeNull();
});

test('moves an item with an accessibility action, and appends one with the return key', async () => {
  const row = screen.getByRole('checkbox', { name: 'Item 0' });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }));
  const field = screen.getByLabelText('shopping.newItem');
  await act(async () => fireEvent(field, 'submitEditing', { nativeEvent: { text: '2 kg potatoes' } }));
  const texts = getListItems(session, LIST)
    .sort((left, right) => left.position - right.position)
    .map(({ text }) => text);
  expect([...texts.slice(0, 3), texts.at(-1)]).toEqual(['Item 1', 'Item 0', 'Item 2', 'potatoes']);
});
