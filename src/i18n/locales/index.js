import { en } from './en';

/** Translations by language code. A language without an entry falls back to English. */
export const TRANSLATIONS = { en };
