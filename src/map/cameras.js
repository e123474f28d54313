export const WORLD_CAMERA = { lat: 45, lng: 0, zoom: 1.5 };

/** The lowest zoom at which most streets are named. */
export const STREET_ZOOM = 15;

/** At zoom 0, MapLibre draws the equator 512 pixels long. */
const EQUATOR_METERS_PER_PIXEL = 40075017 / 512;

/** Returns the camera, to half a zoom level, that shows `radiusMeters` as `radiusPixels`. */
export function getOverviewCamera({ lat, lng }, radiusMeters, radiusPixels) {
  const metersPerPixel = EQUATOR_METERS_PER_PIXEL * Math.cos((lat * Math.PI) / 180);
  const zoom = Math.log2((metersPerPixel * radiusPixels) / Math.max(radiusMeters, 1));
  return { lat, lng, zoom: Math.max(0, Math.min(Math.round(zoom * 2) / 2, STREET_ZOOM)) };
}
