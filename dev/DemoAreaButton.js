import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../src/components/Chip';
import { IconButton } from '../src/components/IconButton';
import { useSearchOrigin } from '../src/hooks/useSearchOrigin';
import { useLocationStore } from '../src/stores/location';
import { useSettingsStore } from '../src/stores/settings';
import { getDistanceMeters } from '../src/utils/coordinates';

const DEMO_AREA = { lat: 60.1705, lng: 24.9443, label: 'Helsinki' };
const DEMO_AREA_RADIUS_METERS = 3000;

/** Offers to move the search to the demo venues while it starts anywhere else. */
export function DemoAreaButton() {
  const origin = useSearchOrigin();
  const selectPlace = useLocationStore((state) => state.selectPlace);
  const hasCompletedOnboarding = useSettingsStore((state) => state.hasCompletedOnboarding);
  const [isDismissed, setIsDismissed] = useState(false);
  const isInDemoArea = origin && getDistanceMeters(origin, DEMO_AREA) < DEMO_AREA_RADIUS_METERS;
  if (!hasCompletedOnboarding || isDismissed || isInDemoArea) return null;

  const openDemoArea = () => {
    selectPlace(DEMO_AREA);
    setIsDismissed(true);
  };

  return (
    <View style={styles.container}>
      <Chip
        raised
        icon="flask-outline"
        label="Go to the demo venues in Helsinki"
        onPress={openDemoArea}
      />
      <IconButton icon="close" label="Hide the demo button" onPress={() => setIsDismissed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '32%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
  },
});
