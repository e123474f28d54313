import { useTranslation } from 'react-i18next';

import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useLocationStore } from '../../stores/location';
import { showToast } from '../../utils/toast';

/** Returns the notice for a location status that prevents a fix, or null. */
function getLocationProblem(status, t) {
  switch (status) {
    case 'undetermined':
    case 'denied':
      return { title: t('discover.location.off'), hint: t('discover.location.allowHint') };
    case 'blocked':
      return { title: t('discover.location.off'), hint: t('discover.location.settingsHint') };
    case 'services_off':
      return {
        title: t('discover.location.servicesOff'),
        hint: t('discover.location.settingsHint'),
      };
    case 'unavailable':
      return { title: t('discover.location.unavailable'), hint: t('discover.location.retryHint') };
    default:
      return null;
  }
}

/** Lets the diner search from the device's position, and describes what prevents that. */
export function useDeviceOrigin() {
  const { t } = useTranslation();
  const { status, requiresSettings, requestLocation, openSettings } = useLocationPermission();

  function showRefusal() {
    const problem = getLocationProblem(useLocationStore.getState().status, t);
    const action = { label: t('discover.location.openSettings'), onPress: openSettings };
    showToast({ type: 'info', message: problem.title, action });
  }

  /** Resolves to whether the device's position is now the search origin. */
  async function switchToDevice() {
    const isAllowed = await requestLocation();
    if (isAllowed) useLocationStore.getState().clearPlace();
    else showRefusal();
    return isAllowed;
  }

  return {
    problem: getLocationProblem(status, t),
    requiresSettings,
    switchToDevice,
    openSettings,
  };
}
