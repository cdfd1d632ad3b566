import { offsetPosition } from '../index.js';
import {
  createPosition,
  createRandom,
  createSamples,
  findCrossingTimes,
  INDOOR_DEVIATION_M,
  replayReadings,
} from './simulateTrack.js';

const SCHOOL = { ...createPosition(0), radiusM: 100 };
const PARK = { ...createPosition(-200), radiusM: 300 };

const stayIndoors = (durationS) => ({ durationS, deviationM: INDOOR_DEVIATION_M });

function createSchoolVisit(getRandom, { destinationM, durationS, returnsHome = false }) {
  const fromM = -700 - 400 * getRandom();
  const speedMps = 1 + 0.6 * getRandom();
  const legs = [
    { toM: destinationM, speedMps },
    stayIndoors(durationS),
    ...(returnsHome ? [{ toM: fromM, speedMps }] : []),
  ];
  return createSamples({ fromM, legs }, getRandom);
}

/** Each returns `{ samples, zones, expectsNoAlerts? }`. Otherwise every true crossing must give one alert. */
export const SCENARIOS = {
  walkToSchool: (getRandom) => ({
    zones: [SCHOOL],
    samples: createSchoolVisit(getRandom, { destinationM: 0, durationS: 1200, returnsHome: true }),
  }),
  classroomNearEdge: (getRandom) => ({
    zones: [SCHOOL],
    samples: createSchoolVisit(getRandom, {
      destinationM: (getRandom() < 0.5 ? -1 : 1) * (70 + 20 * getRandom()),
      durationS: 3600,
    }),
  }),
  drivePast(getRandom) {
    const legs = [{ toM: 2000, speedMps: 8 + 6 * getRandom() }];
    const route = { fromM: -2000 - 1000 * getRandom(), northM: 150 * getRandom(), legs };
    return { zones: [SCHOOL], samples: createSamples(route, getRandom), expectsNoAlerts: true };
  },
  singleJump(getRandom) {
    const samples = createSamples({ fromM: 0, legs: [stayIndoors(3600)] }, getRandom);
    const { reading } = samples[20 + Math.floor(200 * getRandom())];
    Object.assign(reading, offsetPosition(reading, { northM: 1000 }), { accuracyM: 10 });
    return { zones: [SCHOOL], samples };
  },
  overlappingZones: (getRandom) => ({ ...SCENARIOS.walkToSchool(getRandom), zones: [SCHOOL, PARK] }),
};

/** Replays trackCount seeded tracks. Alerts alternate like crossings, so a surplus is false and a shortfall missed. */
export function scoreScenario(name, trackCount, seed = 'test') {
  const score = { expectedCount: 0, missedCount: 0, falseCount: 0, delaysMs: [] };
  for (let trackIndex = 0; trackIndex < trackCount; trackIndex += 1) {
    const { samples, zones, expectsNoAlerts } = SCENARIOS[name](createRandom(`${seed}/${name}/${trackIndex}`));
    const { alertsByZone } = replayReadings(
      samples.map(({ reading }) => reading),
      zones,
    );
    alertsByZone.forEach((alerts, zoneIndex) => {
      const crossingTimes = expectsNoAlerts ? [] : findCrossingTimes(samples, zones[zoneIndex]);
      score.expectedCount += crossingTimes.length;
      score.missedCount += Math.max(0, crossingTimes.length - alerts.length);
      score.falseCount += Math.max(0, alerts.length - crossingTimes.length);
      score.delaysMs.push(
        ...alerts.slice(0, crossingTimes.length).map(({ sentAt }, index) => sentAt - crossingTimes[index]),
      );
    });
  }
  return score;
}

/** Returns the number of uploads in the second hour of a phone that lies indoors, distanceM from the zone's center. */
export function countStationaryUploads(seed, distanceM) {
  const samples = createSamples({ fromM: distanceM, legs: [stayIndoors(7200)] }, createRandom(seed));
  const { points } = replayReadings(
    samples.map(({ reading }) => reading),
    [SCHOOL],
  );
  return points.filter(({ recordedAt }) => recordedAt >= 3_600_000).length;
}
