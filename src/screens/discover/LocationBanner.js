import { Banner } from '../../components/Banner';

import { useDeviceOrigin } from './useDeviceOrigin';

/** Says what prevents a fix and, when pressed, resolves it. Renders nothing otherwise. */
export function LocationBanner({ style }) {
  const { problem, requiresSettings, switchToDevice, openSettings } = useDeviceOrigin();
  if (!problem) return null;
  return (
    <Banner
      icon="map-marker-off-outline"
      title={problem.title}
      message={problem.hint}
      style={style}
      onPress={requiresSettings ? openSettings : switchToDevice}
    />
  );
}
