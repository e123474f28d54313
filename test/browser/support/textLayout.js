/** Runs in the page, so it uses nothing from this module's scope. */
function listCutText() {
  const { document, innerWidth, NodeFilter, getComputedStyle } = globalThis;
  const TOLERANCE = 1;

  function isInHorizontalScroller(element) {
    return Boolean(
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement)),
    );
  }

  function describeProblem(node, { 0: word, index }) {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const rectangles = [...range.getClientRects()];
    if (new Set(rectangles.map(({ top }) => top)).size > 1) return `"${word}" breaks across lines`;
    const isOffScreen = rectangles.some(
      ({ left, right }) => left < -TOLERANCE || right > innerWidth + TOLERANCE,
    );
    return isOffScreen ? `"${word}" leaves the screen` : null;
  }

  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (element.closest('[aria-hidden="true"]') || isInHorizontalScroller(element)) continue;
    // A line that ends in an ellipsis is cut by design.
    if (getComputedStyle(element).textOverflow === 'ellipsis') continue;
    for (const match of node.data.matchAll(/[\p{Script=Latin}\p{Script=Arabic}]+/gu)) {
      problems.push(describeProblem(node, match));
    }
  }
  return problems.filter(Boolean);
}

/** Returns a description of each word that breaks across lines or extends past the screen. */
function findTextLayoutProblems(page) {
  return page.evaluate(listCutText);
}

module.exports = { findTextLayoutProblems };
