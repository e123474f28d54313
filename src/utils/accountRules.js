export const CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 40;

const NEW_ACCOUNT_AGE_MS = 10 * 60 * 1000;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Catches typing slips only; the server validates the address. */
export function isEmailPlausible(email) {
  return EMAIL_PATTERN.test(email.trim());
}

/** Returns the first CODE_LENGTH digits of typed or pasted `text`, as ASCII. */
export function normalizeCode(text) {
  return text
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '')
    .slice(0, CODE_LENGTH);
}

/** @param {import('../api/me').User} user */
export function shouldOfferDisplayName({ displayName, createdAt }) {
  return !displayName && Date.now() - Date.parse(createdAt) < NEW_ACCOUNT_AGE_MS;
}
