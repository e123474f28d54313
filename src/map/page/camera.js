import { wrapLongitude } from '../../utils/coordinates';

const MAX_FIT_ZOOM = 15.5;
/** A pin rises above its coordinates, so the top needs the most room. */
const FIT_PADDING = { top: 64, bottom: 32, left: 40, right: 40 };

/**
 * @param {import('maplibre-gl').Map} map
 * @param {import('../protocol').Camera} camera
 * @returns {import('maplibre-gl').CenterZoomBearing}
 */
export function getCameraOptions(map, camera) {
  if (!camera.points)
    return { center: [camera.lng, camera.lat], zoom: camera.zoom ?? map.getZoom() };
  if (camera.points.length === 0) return { center: map.getCenter() };

  // Longitudes are taken relative to the first point, so that points on both sides of the
  // antimeridian give narrow bounds.
  const firstLng = camera.points[0].lng;
  const bounds = new maplibregl.LngLatBounds();
  for (const { lat, lng } of camera.points) {
    bounds.extend([firstLng + wrapLongitude(lng - firstLng), lat]);
  }
  // cameraForBounds returns undefined when the padding exceeds the map's size.
  const options = map.cameraForBounds(bounds, { maxZoom: MAX_FIT_ZOOM, padding: FIT_PADDING });
  return options ?? { center: bounds.getCenter(), zoom: MAX_FIT_ZOOM };
}
