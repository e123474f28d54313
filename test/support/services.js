import { TextInput } from 'react-native';

import { unavailableBilling } from '../../src/services/unavailableBilling';

import { FakeWebView } from './FakeWebView';

function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    get: async () => storedToken,
    set: async (token) => {
      storedToken = token;
    },
    remove: async () => {
      storedToken = null;
    },
  };
}

/** Picks the date (YYYY-MM-DD) or time (HH:MM) that a test passes to `fireEvent.changeText`. */
function FakeDatePicker({ value, onChange, onClose }) {
  const pickDate = (date) => {
    onChange(date);
    onClose();
  };
  return <TextInput aria-label="Date picker" value={value} onChangeText={pickDate} />;
}

/** @returns {import('../../src/services/ServicesContext').Services} */
export function createTestServices(overrides) {
  return {
    tokenStorage: createMemoryTokenStorage(),
    billing: unavailableBilling,
    WebView: FakeWebView,
    DatePicker: FakeDatePicker,
    setLayoutDirection: jest.fn(async () => {}),
    ...overrides,
  };
}
