import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choreDefinition } from '@porchlight/common/collections';
import { DAY_MS } from '@porchlight/common/limits';
import { addDaysToDate, getLocalDate } from '@porchlight/common/time';
import { initializeTranslations } from '@porchlight/mobile/src/i18n/index.js';
import { selectSpace, updateSpace } from '@porchlight/mobile/src/store/spaces.js';
import { getView } from '@porchlight/mobile/src/store/views.js';
import { applyWidgetAction, omitActions } from '@porchlight/mobile/src/tasks/widget/widgetActions.js';
import { widgetTask } from '@porchlight/mobile/src/tasks/widget/widgetTask.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { getMiddayTimeZone } from '../support/createChoreFixture.js';
import { loadAndroidWidgetHost } from '../support/loadAndroidWidgetHost.js';
import { disconnectSession, killSession, openSession, restoreConnection, waitForSync } from '../support/openSession.js';
import { waitUntil } from '../support/waitUntil.js';

initializeTranslations({ languageTag: 'en-GB' });
const backend = createBackendDriver();
const lifecycle = { isActive: () => false, onActiveChange: () => () => {} };

/** The child has a daily 10-point chore and a one-step routine, both starting startOffset days from today. */
async function createFamily({ startOffset = 0 } = {}) {
  const timeZone = getMiddayTimeZone();
  const [owner, child] = await Promise.all([backend.createUser('Owner'), backend.createUser('Child')]);
  const spaceId = await backend.createSpace(owner, { timeZone, members: { child } });
  const dueDate = addDaysToDate(getLocalDate(Date.now(), timeZone), startOffset);
  await backend.createDocuments(owner, spaceId, 'chores', [
    { id: 'chore', title: 'Feed the cat', assigneeId: child.userId, dueDate, points: 10, rrule: 'FREQ=DAILY' },
    { title: 'Pay the rent', assigneeId: owner.userId, dueDate, points: 0 },
  ]);
  const steps = [{ id: 'dress', text: 'Get dressed' }];
  const fields = { childId: child.userId, name: 'Morning', kind: 'morning', steps, days: [0, 1, 2, 3, 4, 5, 6] };
  const editedAt = Date.now() + startOffset * DAY_MS;
  await backend.commitAs(owner.userId, [
    { spaceId, collection: 'routines', documentId: 'routine', operation: 'create', fields, editedAt },
  ]);
  // handleChoreWrite settles an overdue chore and then notifies, so it cannot write while a listener is being attached.
  await waitUntil(async () => (await backend.getDocuments(`users/${child.userId}/notifications`)).length > 0);
  const getField = async (path, fieldName) => (await backend.getDocument(`spaces/${spaceId}/${path}`))[fieldName];
  const getServerState = async () => ({
    status: await getField('chores/chore', 'status'),
    points: await getField(`memberships/${child.userId}`, 'points'),
    streak: await getField('routines/routine', 'streak'),
  });
  return { child, spaceId, getServerState };
}

async function startDevice(testContext, user, services) {
  const session = await openSession(user, { lifecycle, ...services });
  const stopTask = widgetTask.start(session);
  const killDevice = () => Promise.all([stopTask(), killSession(session)]);
  testContext.after(killDevice);
  return { session, killDevice };
}

/** tapsDuringRead are appended to pendingActions immediately after the next readPendingActions. */
function createFakeIosHost() {
  const widget = { pendingActions: [], tapsDuringRead: [] };
  const widgetHost = {
    async readPendingActions() {
      const actions = [...widget.pendingActions];
      widget.pendingActions.push(...widget.tapsDuringRead.splice(0));
      return actions;
    },
    publishTimeline: (timeline, queuedActions) =>
      Object.assign(widget, { timeline, pendingActions: omitActions(widget.pendingActions, queuedActions) }),
  };
  return { widget, widgetHost };
}

const flattenTree = (node) => [node.props, ...node.children.flatMap(flattenTree)];

test('acceptance 8: chore points, through the Android handler, offline and with no UI', async (testContext) => {
  const { launcher, createWidgetHost, registerWidgetTask } = await loadAndroidWidgetHost();
  const { child, getServerState } = await createFamily();
  const getDrawnProps = () => flattenTree(launcher.drawings.at(-1).dark);
  const getDrawnTexts = () => getDrawnProps().flatMap(({ text }) => text ?? []);
  const registerSession = (session, { services }) =>
    registerWidgetTask({ services, waitForSession: async () => session });
  function createTapEvent(label) {
    const { clickAction, clickActionData } = getDrawnProps().find((props) => props.accessibilityLabel === label);
    return { widgetAction: 'WIDGET_CLICK', clickAction, clickActionData: JSON.stringify(clickActionData) };
  }

  const widgetHost = createWidgetHost();
  const firstRun = await startDevice(testContext, child, { widgetHost });
  registerSession(null, firstRun.session);
  await launcher.runHeadlessTask({ widgetAction: 'WIDGET_ADDED' });
  assert.deepEqual(getDrawnTexts(), ['Porchlight', 'Sign in to see today’s chores']);
  await waitForSync(firstRun.session);
  registerSession(firstRun.session, firstRun.session);
  await launcher.runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });
  assert.deepEqual(getDrawnTexts(), ['Today', '0/2', '🔥 0', 'Get dressed', 'Feed the cat']);
  await firstRun.killDevice();

  const { asyncStorage } = firstRun.session.services;
  const { session } = await startDevice(testContext, child, { widgetHost, asyncStorage, isOffline: true });
  registerSession(session, session);
  const choreTap = createTapEvent('Feed the cat');
  await launcher.runHeadlessTask(choreTap);
  await launcher.runHeadlessTask(choreTap);
  assert.deepEqual(getDrawnTexts(), ['Today', '1/2', '🔥 0', 'Get dressed', '✓', 'Feed the cat']);
  assert.deepEqual(await getServerState(), { status: 'open', points: 0, streak: 0 });

  await restoreConnection(session);
  await launcher.runHeadlessTask(createTapEvent('Get dressed'));
  assert.deepEqual(getDrawnTexts(), ['Today', '2/2', '🔥 1', 'All done for today!']);
  await waitForSync(session);
  assert.deepEqual(await getServerState(), { status: 'done', points: 10, streak: 1 });
});

test("keeps yesterday's iOS taps in the widget until they are queued, and counts them for that day", async (testContext) => {
  const { child, spaceId, getServerState } = await createFamily({ startOffset: -1 });
  const { widget, widgetHost } = createFakeIosHost();
  const { session } = await startDevice(testContext, child, { widgetHost });
  await waitForSync(session);
  await disconnectSession(session);
  await widgetTask.refresh(session);

  const tap = { userId: child.userId, spaceId, tappedAt: Date.now() - DAY_MS };
  const choreTap = { ...tap, kind: 'chore', id: 'chore' };
  const { faults } = session.services.asyncStorage;
  faults.capacity = 0;
  widget.pendingActions = [choreTap];
  await widgetTask.refresh(session);
  assert.deepEqual(widget.pendingActions, [choreTap], 'a tap that could not be stored stays in the widget');

  faults.capacity = Infinity;
  widget.tapsDuringRead = [{ ...tap, kind: 'step', routineId: 'routine', stepId: 'dress' }];
  await widgetTask.refresh(session);
  assert.deepEqual([widget.pendingActions, session.syncStatusStore.getState().pendingCount], [[], 2]);
  const getOpenTitles = ({ model }) => model.rows.filter(({ isDone }) => !isDone).map(({ title }) => title);
  assert.deepEqual(widget.timeline.map(getOpenTitles), [...Array(7).fill(['Get dressed', 'Feed the cat']), []]);
  assert.equal(widget.timeline.at(-1).model.state, 'expired');
  assert.deepEqual(JSON.parse(JSON.stringify(widget.timeline, (_key, value) => value ?? 'nullish')), widget.timeline);

  await restoreConnection(session);
  assert.deepEqual(await getServerState(), { status: 'done', points: 10, streak: 1 });

  updateSpace(session, selectSpace(session.documentStore.getState(), spaceId), { enabledModules: [] });
  await widgetTask.refresh(session);
  assert.deepEqual([widget.timeline[0].model.state, widget.timeline[0].model.hasStreak], ['empty', false]);
  await widgetTask.erase(session);
  await widgetTask.refresh(session);
  assert.deepEqual(
    widget.timeline.map(({ model }) => model.state),
    ['signedOut'],
  );
});

test('keeps an iOS tap while its space is not cached, and counts it six days after it was made', async (testContext) => {
  const { child, spaceId, getServerState } = await createFamily({ startOffset: -6 });
  const { widget, widgetHost } = createFakeIosHost();
  const tap = { kind: 'chore', id: 'chore', userId: child.userId, spaceId, tappedAt: Date.now() - 6 * DAY_MS };
  widget.pendingActions = [tap];
  const { session } = await startDevice(testContext, child, { widgetHost, isOffline: true });
  await widgetTask.refresh(session);
  assert.deepEqual(widget.pendingActions, [tap]);

  await restoreConnection(session);
  await widgetTask.refresh(session);
  await waitForSync(session);
  assert.deepEqual([widget.pendingActions, await getServerState()], [[], { status: 'done', points: 10, streak: 0 }]);
});

test("queues a tap on tomorrow's instance while the cache holds the tombstone that an undo left", async (testContext) => {
  const { child, spaceId } = await createFamily();
  const { widget, widgetHost } = createFakeIosHost();
  for (const operation of ['completeChore', 'reopenChore']) {
    await backend.commitAs(child.userId, [{ spaceId, collection: 'chores', documentId: 'chore', operation }]);
  }
  const { session } = await startDevice(testContext, child, { widgetHost });
  await waitForSync(session);
  await disconnectSession(session);
  await widgetTask.refresh(session);
  const getChoreView = () => getView(session, { spaceId, definition: choreDefinition });
  const { action } = widget.timeline[1].model.rows.at(-1);
  assert.equal(getChoreView().tombstones[0].id, action.id);

  await applyWidgetAction(session, action);
  assert.equal(getChoreView().documentsById.get(action.id).status, 'done');
});
