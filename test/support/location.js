/** The default position of the test fixtures' venues, in central Helsinki. */
export const HELSINKI = { lat: 60.17, lng: 24.94 };

const PERMISSIONS = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

const DEFAULT_DEVICE = {
  permission: 'granted',
  promptAnswer: 'granted',
  areServicesEnabled: true,
  position: HELSINKI,
};

let device = DEFAULT_DEVICE;

/**
 * Replaces the device's location settings; omitted ones return to their defaults.
 * @param {object} [settings]
 * @param {keyof PERMISSIONS} [settings.permission]
 * @param {keyof PERMISSIONS} [settings.promptAnswer] The permission after a prompt.
 * @param {boolean} [settings.areServicesEnabled]
 * @param {{lat: number, lng: number} | Promise<{lat: number, lng: number}>} [settings.position]
 */
export function setDeviceLocation(settings) {
  device = { ...DEFAULT_DEVICE, ...settings };
}

export const expoLocationMock = {
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: async () => device.areServicesEnabled,
  getForegroundPermissionsAsync: async () => PERMISSIONS[device.permission],
  async requestForegroundPermissionsAsync() {
    if (['undetermined', 'denied'].includes(device.permission)) {
      device.permission = device.promptAnswer;
    }
    return PERMISSIONS[device.permission];
  },
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    const { lat, lng } = await device.position;
    return { coords: { latitude: lat, longitude: lng } };
  },
};
