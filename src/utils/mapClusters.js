import Supercluster from 'supercluster';

import { getViewport, MIN_ZOOM, TILE_SIZE } from './mapCamera';

/**
 * One item, or several of one kind under the item with the highest priority.
 *
 * @typedef {object} Cluster
 * @property {import('./mapItems').MapItem} item
 * @property {number} count
 * @property {number} lat The item's, which unlike a centroid is never in the sea
 * @property {number} lng
 * @property {() => import('./mapCamera').Camera} [getExpansionCamera] Where several items separate
 */

const MAX_CLUSTER_ZOOM = 16;
const DEFAULT_RADIUS = 48;
// Stations lie among the points of interest, so a view of the whole region has room for few.
const STATION_RADIUS = 84;
// Covers the strips of map that show around the controls, and a short drag.
const OVERSCAN = { width: 80, height: 240 };

/** @param {{ kind: string, items: import('./mapItems').MapItem[] }} group Items in order of priority */
export function createClusterIndex({ kind, items }) {
  const supercluster = new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: kind === 'station' ? STATION_RADIUS : DEFAULT_RADIUS,
    extent: TILE_SIZE,
    reduce(cluster, { itemIndex }) {
      cluster.itemIndex = Math.min(cluster.itemIndex, itemIndex);
    },
  }).load(items.map(createPointFeature));

  function createCluster({ properties, geometry }) {
    const item = items[properties.itemIndex];
    const cluster = { item, count: properties.point_count ?? 1, lat: item.lat, lng: item.lng };
    if (!properties.cluster) return cluster;

    const [lng, lat] = geometry.coordinates;
    const getExpansionCamera = () => ({
      center: { lat, lng },
      // One level past the first split, which often separates a single item only.
      zoom: supercluster.getClusterExpansionZoom(properties.cluster_id) + 1,
    });
    return { ...cluster, getExpansionCamera };
  }

  return {
    /**
     * @param {import('./mapCamera').Viewport} viewport
     * @returns {Cluster[]}
     */
    listClusters(viewport) {
      const { south, west, north, east } = getViewport(viewport, {
        width: viewport.size.width + OVERSCAN.width,
        height: viewport.size.height + OVERSCAN.height,
      }).bounds;
      return supercluster
        .getClusters([west, south, east, north], Math.round(viewport.zoom))
        .map(createCluster);
    },
  };
}

function createPointFeature({ lat, lng }, itemIndex) {
  return {
    type: 'Feature',
    properties: { itemIndex },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}
