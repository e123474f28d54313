import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../services/ServicesContext';
import { useStyles, useTheme } from '../theme';

import { MapCredit } from './MapCredit';
import { getMapAppearance } from './appearance';
import { MapEvent } from './protocol';
import { useMapPage } from './useMapPage';

const NO_INSETS = { top: 0, bottom: 0 };
/** Raises the map's centre above the footer's controls. */
const FOOTER_CLEARANCE = 48;

const WEB_VIEW_SETTINGS = {
  allowFileAccess: true,
  // The library opens a URL outside this list in the browser, without consulting the guard below.
  originWhitelist: ['*'],
  onShouldStartLoadWithRequest: ({ url }) => url.startsWith('file:///'),
  // With a single window, a request for a new one passes through the guard as well.
  setSupportMultipleWindows: false,
  automaticallyAdjustContentInsets: false,
  bounces: false,
  nestedScrollEnabled: true,
  overScrollMode: 'never',
  scrollEnabled: false,
};

/**
 * The map page with its credit and its failure state.
 *
 * @param {object} props Also takes the keys of MapState, from `camera` on.
 * @param {string} props.label The accessibility label.
 * @param {(viewport: import('./protocol').Viewport) => void} [props.onViewportChange]
 * @param {(isMissing: boolean) => void} [props.onStreetDetailChange]
 * @param {(ids: string[]) => void} [props.onPinsPress]
 * @param {(coordinates: import('./protocol').Coordinates) => void} [props.onPress]
 * @param {import('react').ReactNode} [props.footer] Controls directly above the credit.
 * @param {object} [props.footerStyle] An animated style that moves the footer and the credit.
 */
export function MapView({
  label,
  camera,
  insets = NO_INSETS,
  pins = [],
  clusters = [],
  searchArea = null,
  selectedId = null,
  userPosition = null,
  onViewportChange,
  onStreetDetailChange,
  onPinsPress,
  onPress,
  footer,
  footerStyle,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { apiUrl, WebView } = useServices();
  const appearance = getMapAppearance(useTheme());
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const [isStreetDetailMissing, setIsStreetDetailMissing] = useState(false);

  function handleEvent(event) {
    if (event.type === MapEvent.VIEWPORT_CHANGE) onViewportChange?.(event.viewport);
    if (event.type === MapEvent.STREET_DETAIL_CHANGE) {
      setIsStreetDetailMissing(event.isMissing);
      onStreetDetailChange?.(event.isMissing);
    }
    if (event.type === MapEvent.PIN_PRESS) onPinsPress?.(event.ids);
    if (event.type === MapEvent.MAP_PRESS) onPress?.(event.coordinates);
  }

  const { status, instanceId, reloadPage, webViewProps } = useMapPage(
    {
      apiUrl,
      appearance,
      isOnline,
      camera,
      insets: { top: insets.top, bottom: insets.bottom + (footer ? FOOTER_CLEARANCE : 0) },
      pins,
      clusters,
      searchArea,
      selectedId,
      userPosition,
    },
    handleEvent,
  );

  return (
    <View style={[styles.container, style]}>
      {status === 'failed' ? (
        <View style={[styles.failure, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <AppText color="textMuted" align="center">
            {t('discover.map.failed')}
          </AppText>
          <Button
            variant="outline"
            size="small"
            icon="refresh"
            label={t('discover.map.reload')}
            onPress={reloadPage}
          />
        </View>
      ) : (
        <View
          accessible
          role="img"
          aria-label={label}
          aria-busy={status === 'loading'}
          style={styles.fill}
        >
          {webViewProps && (
            <WebView
              key={instanceId}
              {...WEB_VIEW_SETTINGS}
              {...webViewProps}
              style={styles.container}
            />
          )}
        </View>
      )}
      {children}
      <Animated.View style={[styles.footer, { bottom: insets.bottom }, footerStyle]}>
        {footer}
        <MapCredit isStreetDetailMissing={isStreetDetailMissing} />
      </Animated.View>
    </View>
  );
}

const createStyles = ({ map, spacing }) =>
  StyleSheet.create({
    container: { flex: 1, overflow: 'hidden', backgroundColor: map.land },
    fill: { flex: 1 },
    failure: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.gutter,
    },
    footer: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  });
