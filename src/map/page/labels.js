// The families are declared in index.css. MapLibre derives the weight from the name.
export const MEDIUM_FONT = ['JakartaMedium'];
export const BOLD_FONT = ['JakartaBold'];

/** MapLibre draws right-to-left and Indic text incorrectly, so such a name uses `fallback`. */
export function buildNameExpression(fallback) {
  const name = ['coalesce', ['get', 'name'], fallback];
  return ['case', ['is-supported-script', name], name, fallback];
}
