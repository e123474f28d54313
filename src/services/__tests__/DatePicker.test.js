import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const getNativePicker = () => screen.container.queryAll(({ type }) => type === 'DateTimePicker')[0];

async function pickDate(date) {
  await fireEvent(getNativePicker(), 'valueChange', {}, date);
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
  ['date', '2027-01-10', '2027-01-04'],
  ['time', '09:00', '23:05'],
])('reports the picked %s in local time', async (mode, value, expected) => {
  const onChange = jest.fn();
  await renderWithProviders(
    <DatePicker mode={mode} value={value} onChange={onChange} onClose={() => {}} />,
  );

  await pickDate(new Date(2027, 0, 4, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('closes without a change when dismissed', async () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(<DatePicker value="2027-01-10" {...handlers} />);

  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  else await fireEvent(getNativePicker(), 'dismiss');

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(handlers.onChange).not.toHaveBeenCalled();
});
