/**
 * The messages between the app and the map page, each one JSON string.
 *
 * The app sends a `Partial<MapState>` with the keys that changed; its first message, sent when the
 * page has loaded, has every key. The page sends `{type, ...payload}` events.
 *
 * @typedef {{lat: number, lng: number}} Coordinates
 * @typedef {{west: number, south: number, east: number, north: number}} Bounds
 * @typedef {(Coordinates & {zoom?: number}) | {points: Coordinates[]}} Camera
 *
 * @typedef {object} MapState
 * @property {string} apiUrl The only origin that the page may connect to.
 * @property {ReturnType<typeof import('./appearance').getMapAppearance>} appearance
 * @property {Camera} camera The map moves whenever this value changes, in any of its keys.
 * @property {{top: number, bottom: number}} insets Edges of the map that other views cover.
 * @property {boolean} isOnline
 * @property {import('../api/schema').components['schemas']['Pin'][]} pins
 * @property {(Coordinates & {count: number})[]} clusters Venues that the server already grouped.
 * @property {(Coordinates & {radiusMeters: number}) | null} searchArea
 * @property {string | null} selectedId
 * @property {Coordinates | null} userPosition
 *
 * @typedef {object} Viewport
 * @property {Coordinates} center
 * @property {number} zoom
 * @property {Bounds} bounds `west > east` crosses the antimeridian.
 * @property {boolean} isUserMove
 */

export const MapEvent = {
  /** The style has loaded. */
  READY: 'ready',
  /** The map could not be created, typically for lack of WebGL. */
  FAILURE: 'failure',
  /** `{viewport: Viewport}` */
  VIEWPORT_CHANGE: 'viewportChange',
  /** `{isMissing: boolean}` */
  STREET_DETAIL_CHANGE: 'streetDetailChange',
  /** `{ids: string[]}`, with several ids where pins lie on top of each other. */
  PIN_PRESS: 'pinPress',
  /** `{coordinates: Coordinates}` */
  MAP_PRESS: 'mapPress',
};
