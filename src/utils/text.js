/** Returns the length of `text` in Unicode code points, the unit of the API's length limits. */
export function countCodePoints(text) {
  return [...text].length;
}
