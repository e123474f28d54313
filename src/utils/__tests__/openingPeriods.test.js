import * as fc from 'fast-check';

import { ALL_DAYS, formatOpeningPeriods, parseOpeningPeriods } from '../openingPeriods';

const WEEKDAYS = [0, 1, 2, 3, 4];
const buildPeriod = (days, opens, closes) => ({ days, opens, closes });

describe('formatOpeningPeriods', () => {
  test.each([
    ['no periods', [], ''],
    ['a range of days', [buildPeriod(WEEKDAYS, '09:00', '17:00')], 'Mo-Fr 09:00-17:00'],
    ['separate days', [buildPeriod([6, 0, 2, 3], '09:00', '17:00')], 'Mo,We-Th,Su 09:00-17:00'],
    ['closing at midnight', [buildPeriod([5], '18:00', '00:00')], 'Sa 18:00-24:00'],
    [
      'lunch and dinner',
      [buildPeriod([4, 5], '17:00', '22:00'), buildPeriod([4], '11:00', '14:00')],
      'Fr 11:00-14:00,17:00-22:00; Sa 17:00-22:00',
    ],
    [
      'hours past midnight as additional rules',
      [buildPeriod([4], '19:00', '02:00'), buildPeriod([5], '12:00', '18:00')],
      'Fr 19:00-02:00, Sa 12:00-18:00',
    ],
  ])('formats %s', (_name, periods, expected) => {
    expect(formatOpeningPeriods(periods)).toBe(expected);
  });
});

describe('parseOpeningPeriods', () => {
  test.each([
    ['', []],
    ['24/7', [buildPeriod(ALL_DAYS, '00:00', '00:00')]],
    ['Sa-Mo 10:00 - 16:00;', [buildPeriod([0, 5, 6], '10:00', '16:00')]],
    [
      'Mo-Th 07:00-01:00, Fr 07:00-02:00',
      [buildPeriod([0, 1, 2, 3], '07:00', '01:00'), buildPeriod([4], '07:00', '02:00')],
    ],
    [
      '11:00-14:00,17:00-22:00; We off',
      [
        buildPeriod([0, 1, 3, 4, 5, 6], '11:00', '14:00'),
        buildPeriod([0, 1, 3, 4, 5, 6], '17:00', '22:00'),
      ],
    ],
    [
      'Mo-Fr 09:00-17:00; Fr 09:00-15:00',
      [buildPeriod([0, 1, 2, 3], '09:00', '17:00'), buildPeriod([4], '09:00', '15:00')],
    ],
  ])('parses "%s"', (openingHours, expected) => {
    expect(parseOpeningPeriods(openingHours)).toEqual(expected);
  });

  test.each(['ask at the bar', 'Mo-Fr 09:00-17:00; PH off', 'Jun-Aug 10:00-18:00', 'Mo 18:00+'])(
    'returns null for "%s", which the editor cannot represent',
    (openingHours) => {
      expect(parseOpeningPeriods(openingHours)).toBeNull();
    },
  );
});

test('parsing and formatting again preserves any value that the editor produces', () => {
  const time = fc.constantFrom('00:00', '02:30', '09:00', '14:15', '23:59');
  const period = fc.record({
    days: fc.subarray(ALL_DAYS, { minLength: 1 }),
    opens: time,
    closes: time,
  });

  fc.assert(
    fc.property(fc.array(period, { maxLength: 4 }), (periods) => {
      const openingHours = formatOpeningPeriods(periods);
      expect(formatOpeningPeriods(parseOpeningPeriods(openingHours))).toBe(openingHours);
    }),
    { seed: 1 },
  );
});
