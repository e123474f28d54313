import { getOpenState } from '../openState';

const VENUE = { openState: 'open', nextChangeAt: '2026-08-17T23:00:00+03:00' };

test('reports the next change in the local time of the venue', () => {
  expect(getOpenState(VENUE, Date.parse('2026-08-17T19:59:59Z'))).toEqual({
    state: 'open',
    nextChange: { date: '2026-08-17', time: '23:00', isToday: true, dayCount: 0 },
  });
});

test.each(['open', 'closed'])('a cached %s state is unknown from nextChangeAt on', (openState) => {
  const { state } = getOpenState({ ...VENUE, openState }, Date.parse('2026-08-17T20:00:00Z'));

  expect(state).toBe('unknown');
});

test('a state without nextChangeAt never expires', () => {
  const { state } = getOpenState(
    { openState: 'open', nextChangeAt: null },
    Date.parse('2099-01-01'),
  );

  expect(state).toBe('open');
});

test('counts the whole days until the next change', () => {
  expect(getOpenState(VENUE, Date.parse('2026-08-15T19:00:00Z')).nextChange.dayCount).toBe(2);
});
