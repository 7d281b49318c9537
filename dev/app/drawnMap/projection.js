import { getKmPerDegree } from '@milepost/rules/distance';

const EDGE_PADDING = 24;
const CLUSTER_DISTANCE = 40;

/** Maps between positions and the pixels of a `width` by `height` view of the area. */
export function createProjection({ center, radiusKm }, { width, height }) {
  const pixelsPerKm = (Math.min(width, height) / 2 - EDGE_PADDING) / radiusKm;
  // A whole latitude keeps the scale constant during a drag, so the streets stay in place.
  const kmPerDegree = getKmPerDegree({ lat: Math.round(center.lat) });
  const xScale = kmPerDegree.lng * pixelsPerKm;
  const yScale = -kmPerDegree.lat * pixelsPerKm;
  return {
    pixelsPerKm,
    getPixel: ({ lat, lng }) => ({
      x: width / 2 + (lng - center.lng) * xScale,
      y: height / 2 + (lat - center.lat) * yScale,
    }),
    getPosition: ({ x, y }) => ({
      lat: center.lat + (y - height / 2) / yScale,
      lng: center.lng + (x - width / 2) / xScale,
    }),
  };
}

/** Groups the `markers` that would overlap. A cluster is drawn at its first marker. */
export function clusterMarkers(markers, projection) {
  const clusters = [];
  for (const marker of markers) {
    const { x, y } = projection.getPixel(marker);
    const nearbyCluster = clusters.find(
      (cluster) => Math.hypot(cluster.x - x, cluster.y - y) < CLUSTER_DISTANCE,
    );
    if (nearbyCluster) nearbyCluster.markers.push(marker);
    else clusters.push({ x, y, markers: [marker] });
  }
  return clusters;
}
