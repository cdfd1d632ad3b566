import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import appConfig from '../../app.json';
import { createWidgetHost } from './widgetHost.ios.js';

// The Android host runs on the real library, against the emulators, in e2e/emulator/widget.test.js.

const mockWidget = { timeline: [] };
jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) =>
    Object.assign(mockWidget, {
      name,
      layout,
      updateTimeline: (timeline) => (mockWidget.timeline = timeline),
      getTimeline: async () => mockWidget.timeline,
    }),
}));

const createElement = (type, props) => ({ type, props });
const flattenTree = (node) => (node?.type ? [node, ...[node.props.children].flat(3).flatMap(flattenTree)] : []);

/** Evaluates the compiled layout as the extension does, with only its globals in scope. */
function renderLayout(props, widgetFamily = 'systemLarge') {
  const components = Object.fromEntries(Object.keys(swiftUi).map((name) => [name, name]));
  const jsxRuntime = { _jsx: createElement, _jsxs: createElement, _jsxDEV: createElement, _jsxFileName: 'widget' };
  const layout = runInNewContext(`(${mockWidget.layout})`, { ...components, ...modifiers, ...jsxRuntime });
  return flattenTree(layout(props, { widgetFamily, colorScheme: 'dark' }));
}

function getTexts(entry, widgetFamily) {
  return renderLayout(entry.props, widgetFamily).flatMap(
    ({ type, props }) => (type === 'Text' && props.children) || [],
  );
}

function pressButton(entry, target) {
  const button = renderLayout(entry.props).find(({ props }) => props.target === target);
  entry.props = { ...entry.props, ...JSON.parse(JSON.stringify(button.props.onPress())) };
}

const createRow = (title, action) => ({ key: title, title, isDone: false, action });

const lifecycle = { isActive: jest.fn() };
const host = createWidgetHost({ lifecycle });

beforeEach(() => {
  mockWidget.timeline = [];
  lifecycle.isActive.mockReturnValue(false);
});

/** The entries start 1 ms apart, from `now`. */
function publishModels(modelFields, { now = 0, queuedActions = [] } = {}) {
  const model = {
    state: 'tasks',
    title: 'Today',
    messages: { signedOut: 'Sign in', empty: 'Nothing to do', allDone: 'All done' },
    labels: { streak: 'Streak', done: 'Done' },
    rows: [
      createRow('Get dressed', { kind: 'step', routineId: 'routine' }),
      createRow('Feed the cat', { kind: 'chore' }),
    ],
    hasStreak: true,
    streak: 3,
    nextStreaks: [{ routineId: 'routine', streak: 4 }],
  };
  const entries = modelFields.map((fields, index) => ({ startsAt: now + index, model: { ...model, ...fields } }));
  return host.publishTimeline(entries, queuedActions);
}

test('uses the widget name of both config plugins', () => {
  const names = appConfig.expo.plugins.flatMap(([, options]) => options?.widgets ?? []).map(({ name }) => name);
  expect(names).toEqual([mockWidget.name, mockWidget.name]);
});

test('ticks rows and extends the streak without the app, and returns the taps of every timeline entry', async () => {
  await publishModels([{}, {}]);
  const [todayEntry, tomorrowEntry] = mockWidget.timeline;
  expect(tomorrowEntry.date).toEqual(new Date(1));
  pressButton(todayEntry, 'Get dressed');
  pressButton(todayEntry, 'Get dressed');
  expect(getTexts(todayEntry)).toEqual(['Today', '1/2', '4', 'Get dressed', 'Feed the cat']);
  pressButton(todayEntry, 'Feed the cat');
  expect(getTexts(todayEntry)).toEqual(['Today', '2/2', '4', 'All done']);
  pressButton(tomorrowEntry, 'Feed the cat');

  const tappedAt = expect.any(Number);
  expect(await host.readPendingActions()).toEqual([
    { kind: 'step', routineId: 'routine', tappedAt },
    { kind: 'chore', tappedAt },
    { kind: 'chore', tappedAt },
  ]);
});

test('replaces a done row with the next open one when the rows do not fit', async () => {
  await publishModels([{ hasStreak: false, rows: [...'ABCDE'].map((title) => createRow(title, { kind: 'chore' })) }]);
  pressButton(mockWidget.timeline[0], 'B');
  expect(getTexts(mockWidget.timeline[0], 'systemMedium')).toEqual(['Today', '1/5', ...'ACDE']);
});

test('draws the signed-out and empty states, and a placeholder without props', async () => {
  await publishModels(['signedOut', 'empty'].map((state) => ({ state, rows: [], hasStreak: false })));
  expect(mockWidget.timeline.map((entry) => getTexts(entry).at(-1))).toEqual(['Sign in', 'Nothing to do']);
  expect(renderLayout({}).map(({ type }) => type)).toEqual(['Image']);
});

test('removes queuedActions from the new timeline, and keeps a tap that arrived after they were read', async () => {
  await publishModels([{}, {}]);
  pressButton(mockWidget.timeline[0], 'Get dressed');
  const queuedActions = await host.readPendingActions();
  pressButton(mockWidget.timeline[0], 'Feed the cat');
  await publishModels([{}, {}], { queuedActions });
  expect(await host.readPendingActions()).toEqual([{ kind: 'chore', tappedAt: expect.any(Number) }]);
});

test('does not write a timeline with unchanged content', async () => {
  await publishModels([{}]);
  const storedTimeline = mockWidget.timeline;
  await publishModels([{}], { now: 1000 });
  expect(mockWidget.timeline).toBe(storedTimeline);
  await publishModels([{ streak: 4 }], { now: 2000 });
  expect(mockWidget.timeline.map(({ props }) => props.streak)).toEqual([4]);
});

test('keeps the index of the drawn entry in the background, and drops past entries in the foreground', async () => {
  const days = ['Monday', 'Tuesday', 'Wednesday'].map((id) => ({ rows: [createRow(id, { id })] }));
  await publishModels(days.slice(0, 2));
  await publishModels(days.slice(1), { now: 1 });
  pressButton(mockWidget.timeline[1], 'Tuesday');
  lifecycle.isActive.mockReturnValue(true);
  await publishModels(days.slice(1), { now: 1 });
  expect(mockWidget.timeline.map(({ props }) => props.rows[0].title)).toEqual(['Tuesday', 'Wednesday']);
  expect(await host.readPendingActions()).toEqual([{ id: 'Tuesday', tappedAt: expect.any(Number) }]);
});
