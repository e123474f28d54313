import { useState } from 'react';

import { getOverviewCamera, WORLD_CAMERA } from '../../map/cameras';

/** The map opens wide enough to show this many of the nearest venues. */
const OVERVIEW_VENUE_COUNT = 5;
const OVERVIEW_RADIUS_PIXELS = 120;
const EMPTY_OVERVIEW_METERS = 600;

function getCamera(origin, venues) {
  if (!origin) return WORLD_CAMERA;
  const farthestVenue = venues?.slice(0, OVERVIEW_VENUE_COUNT).at(-1);
  const radiusMeters = farthestVenue?.distanceMeters ?? EMPTY_OVERVIEW_METERS;
  return getOverviewCamera(origin, radiusMeters, OVERVIEW_RADIUS_PIXELS);
}

/**
 * Centres the map on each new origin, and zooms once more when its first venues arrive. Later
 * results, an origin taken from the map and a map that the diner has moved leave the camera alone.
 */
export function useDiscoverCamera(origin, venues, hasUserMoved) {
  const hasVenues = Boolean(venues?.length);
  const [view, setView] = useState({ origin, hasVenues, camera: getCamera(origin, venues) });

  function moveCamera() {
    // The revision moves the map back even when the target is the same as before.
    const camera = { ...getCamera(origin, venues), revision: (view.camera.revision ?? 0) + 1 };
    setView({ origin, hasVenues, camera });
  }

  const hasNewOrigin = origin !== view.origin;
  const hasFirstVenues = hasVenues && !view.hasVenues && !hasUserMoved;
  if (origin?.source === 'area') {
    if (hasNewOrigin) setView({ ...view, origin });
  } else if (hasNewOrigin || hasFirstVenues) {
    moveCamera();
  }

  return { camera: view.camera, recenter: moveCamera };
}
