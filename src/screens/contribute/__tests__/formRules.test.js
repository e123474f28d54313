import { i18n } from '../../../i18n';
import { getFormRules } from '../formRules';

function isValid(fieldName, value) {
  const { validate } = getFormRules(i18n.t)[fieldName];
  const validators = typeof validate === 'function' ? [validate] : Object.values(validate);
  return validators.every((validator) => validator(value) === true);
}

test.each([
  ['comment', '999 letters and one emoji', `${'a'.repeat(999)}🌾`],
  ['name', '120 emoji', '🌾'.repeat(120)],
  ['website', 'nothing', ' '],
  ['website', 'no scheme', 'example.org/menu'],
  ['website', 'capitals and spaces around it', ' HTTPS://Example.org '],
  ['website', 'an accented host', 'pöytä.fi'],
  ['phone', 'punctuation', '+44 (0)20 7946-0000'],
])('accepts a %s with %s', (fieldName, _description, value) => {
  expect(isValid(fieldName, value)).toBe(true);
});

test.each([
  ['comment', '1,001 letters', 'a'.repeat(1001)],
  ['items', '201 letters', 'a'.repeat(201)],
  ['name', 'only spaces', '   '],
  ['website', 'a script scheme', 'javascript:alert(1)'],
  ['website', 'an email address', 'hello@example.org'],
  ['phone', 'no digits', 'ask staff'],
])('rejects a %s with %s', (fieldName, _description, value) => {
  expect(isValid(fieldName, value)).toBe(false);
});
