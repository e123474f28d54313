import { MAJOR_ROAD_LAYER, STREET_MIN_ZOOM, STREET_SOURCE } from './baseLayers';

/** From this zoom on, the world outline alone looks like a map that failed to load. */
const MAIN_ROAD_ZOOM = 9;
/** From this zoom on, a diner expects every street. */
const DETAIL_ZOOM = 12;
const UNLIMITED_ZOOM = 24;
const EDGE_RATIO = 0.1;

/**
 * `worldMaxZoom` is where the coarse world outline stops being drawn under the street tiles.
 * @typedef {{isMissing: boolean, worldMaxZoom: number}} StreetCoverage
 */
export const INITIAL_STREET_COVERAGE = { isMissing: false, worldMaxZoom: DETAIL_ZOOM };

/** A small extract reaches at most two edges of the view; a coast leaves one without roads. */
function doStreetsFillView(map) {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  const edges = [
    [0, 0, 1, EDGE_RATIO],
    [0, 1 - EDGE_RATIO, 1, 1],
    [0, 0, EDGE_RATIO, 1],
    [1 - EDGE_RATIO, 0, 1, 1],
  ];
  const hasRoads = ([left, top, right, bottom]) => {
    const box = [
      [left * width, top * height],
      [right * width, bottom * height],
    ];
    return map.queryRenderedFeatures(box, { layers: [MAJOR_ROAD_LAYER] }).length > 0;
  };
  return edges.filter(hasRoads).length >= 3;
}

/**
 * @param {import('maplibre-gl').Map} map An idle map.
 * @param {StreetCoverage} previous Supplies what the current zoom cannot tell.
 * @returns {StreetCoverage}
 */
export function measureStreetCoverage(map, previous) {
  const streets = map.querySourceFeatures(STREET_SOURCE, { sourceLayer: 'transportation' });
  const isMissing = map.getZoom() >= MAIN_ROAD_ZOOM && streets.length === 0;
  if (map.getZoom() < DETAIL_ZOOM) {
    const worldMaxZoom = doStreetsFillView(map)
      ? STREET_MIN_ZOOM
      : Math.max(previous.worldMaxZoom, DETAIL_ZOOM);
    return { isMissing, worldMaxZoom };
  }
  const worldMaxZoom = isMissing ? UNLIMITED_ZOOM : Math.min(previous.worldMaxZoom, DETAIL_ZOOM);
  return { isMissing, worldMaxZoom };
}
