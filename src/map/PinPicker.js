import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { useSearchOrigin } from '../hooks/useSearchOrigin';
import { useLocationStore } from '../stores/location';

import { MapView } from './MapView';
import { WORLD_CAMERA } from './cameras';

const BUILDING_ZOOM = 16.5;
const PIN_SIZE = 48;
/** The glyph's tip lies 2 of its 24 units above its bottom edge. */
const PIN_TIP_OFFSET = PIN_SIZE * (1 / 2 - 2 / 24);

/**
 * A map with a fixed pin at its centre, moved by a drag or a tap.
 *
 * @param {object} props
 * @param {import('./protocol').Coordinates | null} props.value Where the map starts.
 * @param {(coordinates: import('./protocol').Coordinates) => void} props.onChange
 * @param {(isMissing: boolean) => void} [props.onStreetDetailChange]
 */
export function PinPicker({ value, onChange, onStreetDetailChange, style }) {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const userPosition = useLocationStore((state) => state.position);
  const [camera, setCamera] = useState(() => {
    const start = value ?? origin;
    return start ? { lat: start.lat, lng: start.lng, zoom: BUILDING_ZOOM } : WORLD_CAMERA;
  });

  function handleViewportChange({ center, isUserMove }) {
    if (isUserMove) onChange(center);
  }

  function handlePress(coordinates) {
    setCamera(coordinates);
    onChange(coordinates);
  }

  return (
    <MapView
      label={t('discover.map.pinPickerLabel')}
      camera={camera}
      userPosition={userPosition}
      onViewportChange={handleViewportChange}
      onStreetDetailChange={onStreetDetailChange}
      onPress={handlePress}
      style={style}
    >
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Icon name="map-marker" size={PIN_SIZE} color="brown" style={styles.pin} />
      </View>
    </MapView>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pin: { transform: [{ translateY: -PIN_TIP_OFFSET }] },
});
