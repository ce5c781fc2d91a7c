/** Lists visible words that are split across lines or run off the side of the screen. */
function listLayoutFaults(page) {
  return page.evaluate(() => {
    const { document, getComputedStyle, innerWidth, NodeFilter } = globalThis;
    // A longer word, such as an e-mail address or a key, is allowed to wrap.
    const MAX_WORD_LENGTH = 16;
    const WORD_PATTERN = /[^\s\u200b\-–/]+/g;

    function hasAncestor(element, isMatch) {
      return Boolean(element) && (isMatch(element) || hasAncestor(element.parentElement, isMatch));
    }
    const isScrolledOrTruncated = (element) => {
      const { overflowX, textOverflow } = getComputedStyle(element);
      return overflowX === 'auto' || textOverflow === 'ellipsis';
    };

    const faults = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const isHidden = element.closest('[aria-hidden="true"], svg');
      if (isHidden || !element.checkVisibility({ opacityProperty: true })) continue;
      if (hasAncestor(element, isScrolledOrTruncated)) continue;

      for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (range.getClientRects().length > 1 && word.length <= MAX_WORD_LENGTH) {
          faults.push(`"${word}" is split across lines`);
        }
        // A map pans, so its markers can be anywhere.
        const isMarker = element.closest('[data-testid="fleet-map"]');
        if (!isMarker && (left < 0 || right > innerWidth)) {
          faults.push(`"${word}" is off the screen`);
        }
      }
    }
    return [...new Set(faults)];
  });
}

module.exports = { listLayoutFaults };
