import { countCodePoints } from './text';

export const MAX_LIST_NAME_LENGTH = 40;
export const DEFAULT_LIST_ICON = 'format-list-bulleted';

/** The custom icons that the server accepts. */
export const LIST_ICONS = [
  'flag-outline',
  'bag-suitcase-outline',
  'coffee-outline',
  'pizza',
  'cupcake',
  'food-croissant',
  'noodles',
  'airplane',
  'home-outline',
  'briefcase-outline',
  'beach',
  'pine-tree',
  'account-group-outline',
  'glass-cocktail',
  'city-variant-outline',
  'silverware-fork-knife',
];

export function getListName(list, t) {
  return list.kind === 'favourites' ? t('saved.favourites') : list.name;
}

export function getListIcon(list) {
  return list.kind === 'favourites' ? 'heart' : (list.icon ?? DEFAULT_LIST_ICON);
}

/**
 * Collapses white space, and removes the control characters and lone surrogates that the server
 * refuses: the name may be sent long after its dialog has closed.
 */
export function normalizeListName(name) {
  return name
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the error message for `name`, or null if it is valid. */
export function validateListName(name, t) {
  const length = countCodePoints(normalizeListName(name));
  if (length === 0) return t('saved.editor.nameRequired');
  if (length > MAX_LIST_NAME_LENGTH) {
    return t('saved.editor.nameTooLong', { limit: MAX_LIST_NAME_LENGTH });
  }
  return null;
}
