import { getOffset, offsetPosition } from './geometry.js';

function mergeClusters(first, second) {
  const positions = [...first.positions, ...second.positions];
  const weight = second.positions.length / positions.length;
  const { eastM, northM } = getOffset(first, second);
  return { ...offsetPosition(first, { eastM: eastM * weight, northM: northM * weight }), positions };
}

/**
 * Merges positions until no two markers overlap, and returns `{ lat, lng, positions }` at each cluster's centroid.
 * A marker is heightM high and `getWidthM(positionCount)` wide.
 */
export function clusterPositions(positions, { heightM, getWidthM }) {
  const clusters = [];
  const findOverlapIndex = (cluster) =>
    clusters.findIndex((other) => {
      const { eastM, northM } = getOffset(other, cluster);
      return (
        Math.abs(northM) < heightM &&
        2 * Math.abs(eastM) < getWidthM(other.positions.length) + getWidthM(cluster.positions.length)
      );
    });

  for (const position of positions) {
    let cluster = { lat: position.lat, lng: position.lng, positions: [position] };
    // A merge moves and widens the marker, which can then overlap another.
    for (let index = findOverlapIndex(cluster); index >= 0; index = findOverlapIndex(cluster))
      cluster = mergeClusters(clusters.splice(index, 1)[0], cluster);
    clusters.push(cluster);
  }
  return clusters;
}
