import { isEmailPlausible, normalizeCode } from '../accountRules';

test.each([
  [' 012 345 ', '012345'],
  ['012-345\n', '012345'],
  ['Your code is 012345. It works for 10 minutes.', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['０１２３４５', '012345'],
  ['01', '01'],
])('normalizeCode turns %j into %s', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

test.each([
  ['Ana@Example.org ', true],
  ['ana+food@mail.example.co.uk', true],
  ['', false],
  ['ana@example', false],
  ['ana smith@example.org', false],
])('isEmailPlausible(%j) is %s', (email, expected) => {
  expect(isEmailPlausible(email)).toBe(expected);
});
