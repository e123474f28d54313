import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { ResultsNotices } from '../ResultsNotices';

const MINUTE_MS = 60 * 1000;

function renderNotices(ageMinutes) {
  const results = { venues: [], updatedAt: Date.now() - ageMinutes * MINUTE_MS };
  return renderWithProviders(<ResultsNotices results={results} />);
}

test('results older than an hour show their age before a refresh has failed', async () => {
  await renderNotices(120);

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('recent results show no age', async () => {
  await renderNotices(5);

  expect(screen.queryByText(/^Last updated/)).toBeNull();
});
