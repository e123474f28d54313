import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { setLayoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => {
  reloadAppAsync.mockClear();
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  I18nManager.isRTL = false;
});

test('does not reload if the direction already matches', async () => {
  await setLayoutDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('forces right-to-left and reloads', async () => {
  await setLayoutDirection(true);

  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('overrides a right-to-left device for a left-to-right language', async () => {
  I18nManager.isRTL = true;

  await setLayoutDirection(false);

  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload again if the reload left the direction unchanged', async () => {
  await setLayoutDirection(true);
  await setLayoutDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
