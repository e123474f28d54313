import { useState } from 'react';

import { getOverviewCamera, STREET_ZOOM, WORLD_CAMERA } from '../../map/cameras';

/** The map opens wide enough to show this many of the nearest venues. */
const OVERVIEW_VENUE_COUNT = 3;
/** Their radius as a share of the map's visible height. */
const OVERVIEW_RADIUS_RATIO = 0.38;

function getCamera({ origin, radius, venues, mapHeight }) {
  if (!origin) return WORLD_CAMERA;
  if (!venues) return { lat: origin.lat, lng: origin.lng, zoom: STREET_ZOOM };
  const farthestVenue = venues.slice(0, OVERVIEW_VENUE_COUNT).at(-1);
  const radiusMeters = farthestVenue?.distanceMeters ?? radius * 1000;
  return getOverviewCamera(origin, radiusMeters, mapHeight * OVERVIEW_RADIUS_RATIO);
}

/**
 * Centres the map on each new origin, and sets the zoom when the first results for that origin and
 * radius arrive. An origin taken from the map, and later results, leave the camera alone.
 *
 * @param {{origin: object | null, radius: number, venues?: object[], mapHeight: number}} search
 * @param {boolean} hasUserMoved Whether the last move was the diner's, which results do not undo.
 */
export function useDiscoverCamera(search, hasUserMoved) {
  const { origin, radius, venues } = search;
  const hasResults = venues !== undefined;
  const [camera, setCamera] = useState(() => ({ ...getCamera(search), revision: 0 }));
  const [framed, setFramed] = useState({ origin, radius, hasResults });

  // The revision moves the map back even when the target is the same as before.
  const recenterMap = () => setCamera({ ...getCamera(search), revision: camera.revision + 1 });

  if (origin !== framed.origin) {
    const isFromMap = origin?.source === 'area';
    setFramed({ origin, radius, hasResults: hasResults || isFromMap });
    if (!isFromMap) recenterMap();
  } else if (hasResults && (!framed.hasResults || radius !== framed.radius)) {
    setFramed({ origin, radius, hasResults });
    if (!hasUserMoved || radius !== framed.radius) recenterMap();
  }

  return { camera, recenterMap };
}
