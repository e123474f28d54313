import { wrapBounds, wrapLongitude } from '../../utils/coordinates';
import { MapEvent } from '../protocol';

import { STREET_SOURCE, WORLD_SOURCE } from './baseLayers';
import { getCameraOptions } from './camera';
import { drawPinImage, PIN_PIXEL_RATIO } from './pinImage';
import { INITIAL_STREET_COVERAGE, measureStreetCoverage } from './streetCoverage';
import { buildStyle } from './style';
import { CLUSTER_LAYER, PIN_LAYER, VENUE_SOURCE } from './venueLayers';

const MAX_ZOOM = 19;
const TAP_TOLERANCE_PIXELS = 6;
const PIN_OVERLAP_PIXELS = 10;

function toCoordinates({ lat, lng }) {
  return { lat, lng: wrapLongitude(lng) };
}

/**
 * Creates the map and resolves when its style has loaded.
 *
 * @param {import('../protocol').MapState} initialState
 * @param {(type: string, payload?: object) => void} emitEvent
 */
export async function createMapController(initialState, emitEvent) {
  let state = { ...initialState, streetCoverage: INITIAL_STREET_COVERAGE };
  let hasUserMoved = false;

  const map = new maplibregl.Map({
    container: 'map',
    style: buildStyle(state),
    // The app draws the credit, where it can keep it clear of its own views.
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    maxZoom: MAX_ZOOM,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  function updateStyle(changes) {
    state = { ...state, ...changes };
    map.setStyle(buildStyle(state), { diff: true, validate: false });
  }

  function emitViewport(event) {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    emitEvent(MapEvent.VIEWPORT_CHANGE, {
      viewport: {
        center: toCoordinates(map.getCenter()),
        zoom: map.getZoom(),
        bounds: wrapBounds({ west, south, east, north }),
        isUserMove: Boolean(event.originalEvent),
      },
    });
  }

  function checkStreetDetail() {
    const streetCoverage = measureStreetCoverage(map, state.streetCoverage);
    // Each style update ends in another idle event, so an unchanged value must not cause one.
    if (streetCoverage.worldMaxZoom !== state.streetCoverage.worldMaxZoom) {
      updateStyle({ streetCoverage });
    }
    emitEvent(MapEvent.STREET_DETAIL_CHANGE, { isMissing: streetCoverage.isMissing });
  }

  async function expandCluster({ properties, geometry }, originalEvent) {
    const expansionZoom = properties.cluster
      ? await map.getSource(VENUE_SOURCE).getClusterExpansionZoom(properties.cluster_id)
      : map.getZoom() + 2;
    const zoom = Math.max(expansionZoom, map.getZoom() + 1);
    map.easeTo({ center: geometry.coordinates, zoom }, { originalEvent });
  }

  function getOverlappingPinIds(pins) {
    const topPoint = map.project(pins[0].geometry.coordinates);
    const ids = pins
      .filter((pin) => map.project(pin.geometry.coordinates).dist(topPoint) < PIN_OVERLAP_PIXELS)
      .map((pin) => pin.properties.id);
    return [...new Set(ids)];
  }

  function handleClick({ point, lngLat, originalEvent }) {
    const tapArea = [
      [point.x - TAP_TOLERANCE_PIXELS, point.y - TAP_TOLERANCE_PIXELS],
      [point.x + TAP_TOLERANCE_PIXELS, point.y + TAP_TOLERANCE_PIXELS],
    ];
    const [cluster] = map.queryRenderedFeatures(tapArea, { layers: [CLUSTER_LAYER] });
    const pins = map.queryRenderedFeatures(tapArea, { layers: [PIN_LAYER] });
    if (cluster) expandCluster(cluster, originalEvent);
    else if (pins.length > 0) emitEvent(MapEvent.PIN_PRESS, { ids: getOverlappingPinIds(pins) });
    else emitEvent(MapEvent.MAP_PRESS, { coordinates: toCoordinates(lngLat) });
  }

  map.on('styleimagemissing', ({ id }) => {
    map.addImage(id, drawPinImage(id, state.appearance), { pixelRatio: PIN_PIXEL_RATIO });
  });
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) hasUserMoved = true;
  });
  map.on('moveend', emitViewport);
  map.on('idle', checkStreetDetail);
  map.on('click', handleClick);
  // A tile that fails to load is reported to the diner as missing street detail.
  map.on('error', ({ error, sourceId }) => {
    if (!sourceId) console.error(error);
  });

  map.setPadding(state.insets);
  map.jumpTo(getCameraOptions(map, state.camera));
  await map.once('style.load');

  return {
    /** @param {Partial<import('../protocol').MapState>} changes */
    updateState(changes) {
      updateStyle(changes);
      if (changes.insets) map.setPadding(changes.insets);
      // setPadding cancels an animation, so the camera is applied again after it.
      if (changes.camera || (changes.insets && !hasUserMoved)) {
        hasUserMoved = false;
        const options = getCameraOptions(map, state.camera);
        // An animation across a distance would request every tile on the way.
        map.easeTo({ ...options, animate: map.getBounds().contains(options.center) });
      }
      if (changes.isOnline) {
        map.refreshTiles(WORLD_SOURCE);
        map.refreshTiles(STREET_SOURCE);
      }
    },
  };
}
