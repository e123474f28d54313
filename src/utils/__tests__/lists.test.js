import { i18n } from '../../i18n';
import { normalizeListName, validateListName } from '../lists';

test.each([
  ['  Rome   in\nMay ', 'Rome in May'],
  ['Rome\u0000', 'Rome'],
  ['Rome\ud83c', 'Rome'],
  ['Rome 🍕', 'Rome 🍕'],
])('normalizes the name %j to %j', (name, expected) => {
  expect(normalizeListName(name)).toBe(expected);
});

test.each([
  ['   ', 'Give your list a name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
  [`${'a'.repeat(39)}🍕`, null],
])('validates the name %j as %j', (name, expected) => {
  expect(validateListName(name, i18n.t)).toBe(expected);
});
