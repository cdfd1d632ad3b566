import { isInsideZone } from './geometry.js';
import { isAccurateReading } from './limits.js';

const INITIAL_STATE = {
  inside: false,
  changedAt: null,
  confirmedRevision: null,
  lastRecordedAt: -1,
  lastReading: null,
};

/** Changes when the zone is moved or resized, or another device starts to report. It holds no coordinate. */
function getRevision({ fieldEditedAt = {} }, { sharingStartedAt }) {
  return [fieldEditedAt.lat, fieldEditedAt.radiusM, sharingStartedAt].join('/');
}

function classifyPoint(zone, point) {
  return { inside: isInsideZone(point, zone), recordedAt: point.recordedAt, revision: getRevision(zone, point) };
}

/** Returns the last accurate reading before a write, or null if there is none or an overtaken trigger hides it. */
function findPreviousReading({ zone, state, replacedPoint }) {
  if (!replacedPoint) return null;
  if (isAccurateReading(replacedPoint)) return classifyPoint(zone, replacedPoint);
  return state.lastRecordedAt === replacedPoint.recordedAt ? state.lastReading : null;
}

/**
 * Applies one write of a point to a member's state in a zone (undefined at first). replacedPoint is the point that the
 * write replaced. Returns null for a repeated or overtaken write, else `{ state, transition }`, where transition is null
 * or `{ inside, changedAt }`.
 */
export function evaluateZone({ zone, state = INITIAL_STATE, point, replacedPoint }) {
  if (point.recordedAt <= state.lastRecordedAt) return null;
  const previousReading = findPreviousReading({ zone, state, replacedPoint });
  const reading = isAccurateReading(point) ? classifyPoint(zone, point) : null;
  const newState = { ...state, lastRecordedAt: point.recordedAt, lastReading: reading ?? previousReading };
  if (!reading || previousReading?.inside !== reading.inside || previousReading.revision !== reading.revision)
    return { state: newState, transition: null };

  const { inside, revision } = reading;
  const change = inside === state.inside ? null : { inside, changedAt: previousReading.recordedAt };
  // Under a new revision, being outside means that the zone or the device changed, not that the member left.
  const isReported = inside || state.confirmedRevision === revision;
  return { state: { ...newState, ...change, confirmedRevision: revision }, transition: isReported ? change : null };
}
