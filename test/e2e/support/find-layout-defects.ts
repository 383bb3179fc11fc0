/** Runs in the page, so it uses nothing from outside its body. Examines the top sheet, or else the screen. */
export function findLayoutDefects() {
  const TOLERANCE = 2;
  /** A longer word, such as an email address, may break across lines. */
  const MAX_UNBROKEN_WORD_LENGTH = 12;
  const MIN_SCROLL_AREA_SHARE = 0.5;
  const root = [...document.querySelectorAll('dialog')].at(-1) ?? document.body;
  const defects = [];

  function isOutsideAncestor(box, element) {
    for (let ancestor = element, isScrollable = false; ancestor !== root; ancestor = ancestor.parentElement) {
      const { overflowY, display } = getComputedStyle(ancestor);
      const isControl = ancestor.matches('button, [tabindex]');
      isScrollable ||= overflowY === 'auto';
      if (display === 'contents' || display === 'inline') continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      // The label of a narrow bar is wider than the bar.
      const isInGraphic = ancestor.parentElement?.closest('[role=img]');
      if (!isInGraphic && (box.left < left - TOLERANCE || box.right > right + TOLERANCE)) return true;
      const hasFixedHeight = !isScrollable && (isControl || overflowY !== 'visible');
      if (hasFixedHeight && (box.top < top - TOLERANCE || box.bottom > bottom + TOLERANCE)) return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    // A hidden container is an illustration, or a page of a pager that is out of view.
    if (!element.checkVisibility() || element.parentElement.closest('[aria-hidden=true]')) continue;
    for (const { 0: word, index } of node.textContent.matchAll(/\S+@\S+|[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (boxes.some((box) => isOutsideAncestor(box, element))) defects.push(`"${word}" overflows`);
      else if (boxes.length > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH) defects.push(`"${word}" breaks`);
    }
  }

  // A long name or address may scroll inside its field, but a number or a placeholder must fit.
  const canvasContext = document.createElement('canvas').getContext('2d');
  for (const input of root.querySelectorAll('input')) {
    const text = input.placeholder || (/decimal|numeric/.test(input.inputMode) ? input.value : '');
    canvasContext.font = getComputedStyle(input).font;
    if (input.checkVisibility() && canvasContext.measureText(text).width > input.clientWidth + TOLERANCE)
      defects.push(`"${text}" is clipped`);
  }

  for (const { clientHeight, scrollHeight } of root.querySelectorAll('[data-testid=scroll-area]')) {
    if (scrollHeight > clientHeight && clientHeight < innerHeight * MIN_SCROLL_AREA_SHARE) {
      defects.push(`The scroll area is only ${clientHeight} px high`);
    }
  }
  return defects;
}
