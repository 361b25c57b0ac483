/**
 * Runs in the page. A browser has no system text size, so this scales each text element as a phone does:
 * by `fontScale`, up to the `maxFontSizeMultiplier` of the component that rendered it.
 */
function scaleTextElements(fontScale) {
  const scaledElements = new WeakSet();

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (limit) return Math.min(fontScale, limit);
    }
    return fontScale;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll('[class*=css-text]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

function emulateFontScale(page, fontScale) {
  return page.addInitScript(scaleTextElements, fontScale);
}

module.exports = { emulateFontScale };
