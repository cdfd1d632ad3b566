import { getProperty, getText } from './components.js';
import { getEventId } from './eventIds.js';

const getSequence = (component) => Number(getText(component, 'sequence')) || 0;
const getContentKey = (component) =>
  ['dtstart', 'summary', 'location', 'rrule'].map((name) => getText(component, name)).join('\n');
const isOverride = (component) => getText(component, 'recurrence-id') !== '';

function groupComponents(components, getKey) {
  const componentsByKey = new Map();
  for (const component of components) {
    const key = getKey(component);
    if (!componentsByKey.has(key)) componentsByKey.set(key, []);
    componentsByKey.get(key).push(component);
  }
  return componentsByKey;
}

/** Keeps, for each key, the last component with the highest SEQUENCE. The result is in the order of SEQUENCE. */
function keepLatestRevisions(components, getKey) {
  const compareSequences = (left, right) => getSequence(left) - getSequence(right);
  return [...groupComponents(components, getKey).values()]
    .map((revisions) => revisions.sort(compareSequences).at(-1))
    .sort(compareSequences);
}

/**
 * Groups VEVENTs as `{ id, component, overrideComponents }`; `component` is undefined if the file has only overrides.
 * A higher SEQUENCE supersedes a lower one. Different events with one UID and one SEQUENCE are all kept, and an event
 * without a UID is identified by its content.
 */
export function groupRevisions(components) {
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
    const [first, ...others] = revisions.filter(
      (component) => getSequence(component) === getSequence(revisions.at(-1)),
    );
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
