/** Returns the length of `text` in Unicode code points, the unit of the API's length limits. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Replaces spaces with no-break spaces, so that a number stays on the line of its unit. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00A0');
}

/** Wraps `text` in Unicode isolates, so that its direction does not reorder the text around it. */
export function isolateDirection(text) {
  return `\u2068${text}\u2069`;
}
