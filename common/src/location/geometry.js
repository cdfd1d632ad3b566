const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MINIMUM_SPAN_M = 400;
const CAMERA_MARGIN_RATIO = 1.5;
const WORLD_CAMERA = { lat: 30, lng: 0, spanM: 10_000_000 };

export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);
const getHaversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/** The length of a degree of longitude at lat, relative to one at the equator. */
export const getLongitudeScale = (lat) => Math.cos(lat * RADIANS_PER_DEGREE);

export function getDistanceM(from, to) {
  const haversine =
    getHaversine(to.lat - from.lat) +
    getLongitudeScale(from.lat) * getLongitudeScale(to.lat) * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isInsideZone(position, zone) {
  return getDistanceM(position, zone) <= zone.radiusM;
}

/** An equirectangular projection around origin, for drawing. The inverse of offsetPosition. */
export function getOffset(origin, { lat, lng }) {
  return {
    eastM: wrapLongitude(lng - origin.lng) * METERS_PER_DEGREE * getLongitudeScale(origin.lat),
    northM: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function offsetPosition({ lat, lng }, { eastM = 0, northM = 0 }) {
  return {
    lat: Math.max(-90, Math.min(90, lat + northM / METERS_PER_DEGREE)),
    lng: wrapLongitude(lng + eastM / (METERS_PER_DEGREE * getLongitudeScale(lat))),
  };
}

/** Returns the square `{ lat, lng, spanM }` that shows every `{ lat, lng, radiusM? }`, or the world for none. */
export function fitCamera(shapes) {
  if (shapes.length === 0) return { ...WORLD_CAMERA };
  const offsets = shapes.map((shape) => getOffset(shapes[0], shape));
  function measureAxis(axis) {
    const edges = shapes.flatMap(({ radiusM = 0 }, index) => [
      offsets[index][axis] - radiusM,
      offsets[index][axis] + radiusM,
    ]);
    const [minimum, maximum] = [Math.min(...edges), Math.max(...edges)];
    return { centerM: (minimum + maximum) / 2, lengthM: maximum - minimum };
  }
  const [east, north] = ['eastM', 'northM'].map(measureAxis);
  return {
    ...offsetPosition(shapes[0], { eastM: east.centerM, northM: north.centerM }),
    spanM: Math.max(MINIMUM_SPAN_M, Math.max(east.lengthM, north.lengthM) * CAMERA_MARGIN_RATIO),
  };
}
