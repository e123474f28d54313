/** Returns the host elements above `element`, nearest first. */
export function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}
