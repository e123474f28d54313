import { useMemo } from 'react';

import { useLocationStore } from '../stores/location';

/**
 * The point that searches start from: the chosen place, or else the device's position.
 * @returns {{lat: number, lng: number, label: string | null, source: 'device' | 'place' | 'area'} | null}
 */
export function useSearchOrigin() {
  const place = useLocationStore((state) => state.place);
  const position = useLocationStore((state) => (state.place ? null : state.position));
  return useMemo(() => {
    if (!place) return position && { ...position, label: null, source: 'device' };
    const { lat, lng, label } = place;
    return { lat, lng, label, source: label ? 'place' : 'area' };
  }, [place, position]);
}
