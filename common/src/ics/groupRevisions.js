import { getProperty, getText } from './components.js';
import { getEventId } from './eventIds.js';

const getSequence = (component) => Number(getText(component, 'sequence')) || 0;
const getContentKey = (component) =>
  ['dtstart', 'summary', 'location', 'rrule'].map((name) => getText(component, name)).join('\n');
const isOverride = (component) => getText(component, 'recurrence-id') !== '';

/** As in RFC 5546 section 2.1.5, DTSTAMP orders the revisions that have the same SEQUENCE. */
function compareRevisions(left, right) {
  const [leftStamp, rightStamp] = [left, right].map((component) => getText(component, 'dtstamp'));
  return getSequence(left) - getSequence(right) || (leftStamp > rightStamp) - (leftStamp < rightStamp);
}

function groupComponents(components, getKey) {
  const componentsByKey = new Map();
  for (const component of components) {
    const key = getKey(component);
    if (!componentsByKey.has(key)) componentsByKey.set(key, []);
    componentsByKey.get(key).push(component);
  }
  return componentsByKey;
}

/** Keeps the latest revision for each key. The result is in the order of revision. */
function keepLatestRevisions(components, getKey) {
  return [...groupComponents(components, getKey).values()]
    .map((revisions) => revisions.sort(compareRevisions).at(-1))
    .sort(compareRevisions);
}

/**
 * Groups VEVENTs as `{ id, component, overrideComponents }`; `component` is undefined if the file has only overrides.
 * A higher SEQUENCE supersedes a lower one. Some feeds give all events one UID, so a later DTSTAMP supersedes only an
 * event with the same start. An event without a UID is identified by its content.
 */
export function groupRevisions(components, { addWarning }) {
  const componentsByUid = groupComponents(
    components,
    (component) => getText(component, 'uid') || getContentKey(component),
  );
  return [...componentsByUid].flatMap(([uid, uidComponents]) => {
    const overrideComponents = keepLatestRevisions(uidComponents.filter(isOverride), (component) =>
      getText(component, 'recurrence-id'),
    );
    const revisions = keepLatestRevisions(
      uidComponents.filter((component) => !isOverride(component)),
      (component) => (getProperty(component, 'dtstart') ? getContentKey(component) : component),
    );
    const latestByStart = new Map(revisions.map((component) => [getText(component, 'dtstart'), component]));
    const isSuperseded = (component) =>
      getSequence(component) < getSequence(revisions.at(-1)) ||
      compareRevisions(component, latestByStart.get(getText(component, 'dtstart'))) < 0;
    for (const component of revisions.filter(isSuperseded)) addWarning(component, 'superseded');
    const [first, ...others] = revisions
      .filter((component) => !isSuperseded(component))
      .sort((left, right) => left.lineNumber - right.lineNumber);
    return [
      { id: getEventId(uid), component: first, overrideComponents },
      ...others.map((component) => ({
        id: getEventId(`${uid}\n${getContentKey(component)}`),
        component,
        overrideComponents: [],
      })),
    ];
  });
}
