/** Runs in the page. Returns the visible texts that are cut off or leave the screen sideways. */
function listClippedTexts() {
  const TOLERANCE_PX = 1;

  function isInsideHorizontalScroller(element) {
    return (
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInsideHorizontalScroller(element.parentElement))
    );
  }

  function isClipped(element) {
    const {left, right, width} = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden="true"]')) {
      return false;
    }
    const isOffScreen =
      left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX;
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      (isOffScreen && !isInsideHorizontalScroller(element))
    );
  }

  // react-native-web gives every outermost Text a `dir` attribute.
  return [...document.querySelectorAll('#root [dir], [role="dialog"] [dir]')]
    .filter(element => element.textContent.trim() && isClipped(element))
    .map(element => element.textContent.trim());
}

function findClippedTexts(page) {
  return page.evaluate(listClippedTexts);
}

module.exports = {findClippedTexts};
