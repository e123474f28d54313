import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { useLocationStore } from '../stores/location';
import { showLinkFailure } from '../utils/links';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_LAST_POSITION_AGE_MS = 5 * 60 * 1000;

function storePosition({ coords }) {
  const { status, setPosition } = useLocationStore.getState();
  // The permission may have been withdrawn while the fix was pending.
  if (['locating', 'available', 'unavailable'].includes(status)) {
    setPosition({ lat: coords.latitude, lng: coords.longitude });
  }
}

function markUnavailable() {
  const { status, setStatus } = useLocationStore.getState();
  if (status === 'locating') setStatus('unavailable');
}

/** getCurrentPositionAsync has no timeout. A fix that arrives after ours is still used. */
async function readPosition() {
  useLocationStore.getState().setStatus('locating');
  const timeoutId = setTimeout(markUnavailable, POSITION_TIMEOUT_MS);
  try {
    const lastPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_LAST_POSITION_AGE_MS,
    });
    if (lastPosition) storePosition(lastPosition);
    storePosition(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // The dialog would reappear on each return to the foreground, including its own.
        mayShowUserSettingsDialog: false,
      }),
    );
  } catch {
    markUnavailable();
  } finally {
    clearTimeout(timeoutId);
  }
}

/** @param {Location.LocationPermissionResponse} permission */
async function applyPermission({ status, canAskAgain }) {
  const { clearPosition } = useLocationStore.getState();
  // Checked first, because iOS reports the permission as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) clearPosition('services_off');
  else if (status === 'granted') readPosition();
  else if (status === 'undetermined') clearPosition('undetermined');
  else clearPosition(canAskAgain ? 'denied' : 'blocked');
}

/** Reads the position if that is already allowed. It never prompts. */
async function refreshLocation() {
  await applyPermission(await Location.getForegroundPermissionsAsync());
}

/** Prompts if the system allows it. Resolves to whether a fix is on its way. */
async function requestLocation() {
  await applyPermission(await Location.requestForegroundPermissionsAsync());
  return ['locating', 'available'].includes(useLocationStore.getState().status);
}

/** Opens the system's control for whatever prevents a fix. */
async function openSettings() {
  try {
    if (Platform.OS === 'android' && useLocationStore.getState().status === 'services_off') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  } catch {
    showLinkFailure();
  }
}

export function useLocationPermission() {
  const status = useLocationStore((state) => state.status);
  const requiresSettings = status === 'blocked' || status === 'services_off';
  return { status, requiresSettings, refreshLocation, requestLocation, openSettings };
}
