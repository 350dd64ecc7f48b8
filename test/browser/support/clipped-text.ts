/** Runs in the page. Lists the texts in front that are cut off, broken mid-word or spill out. */
export function findClippedText(): string[] {
  const SLACK = 2;
  const front =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.querySelector('main');
  const holdsText = element =>
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE && node.data.trim());

  function scrollsSideways(element) {
    return (
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement))
    );
  }

  function brokenWords(node) {
    if (node.nodeType !== Node.TEXT_NODE) return [];
    const words = [...node.data.matchAll(/[\p{L}\p{N}]{3,}/gu)].filter(({ 0: word, index }) => {
      const range = document.createRange();
      // The first letter after a soft hyphen reports the hyphen's box too.
      range.setStart(node, index + 1);
      range.setEnd(node, index + word.length);
      const [first, ...others] = range.getClientRects();
      return others.some(box => box.top > first.top + first.height / 2);
    });
    return words.map(([word]) => word);
  }

  function problemOf(element) {
    const box = element.getBoundingClientRect();
    if (box.width === 0) return null;
    if ((box.left < -SLACK || box.right > innerWidth + SLACK) && !scrollsSideways(element))
      return 'off the screen';
    const [broken] = [...element.childNodes].flatMap(brokenWords);
    if (broken) return `breaks "${broken}" without a hyphen`;
    if (element.closest('svg') || getComputedStyle(element).display === 'inline') return null;
    if (element.scrollWidth > element.clientWidth + SLACK) return 'cut short';
    const holder = element.parentElement.getBoundingClientRect();
    const spills =
      box.left < holder.left - SLACK ||
      box.right > holder.right + SLACK ||
      box.bottom > holder.bottom + SLACK;
    return spills && getComputedStyle(element).position !== 'absolute' ? 'spills out' : null;
  }

  return [...front.querySelectorAll(':not(textarea)')]
    .filter(element => holdsText(element) && element.checkVisibility())
    .flatMap(element => {
      const problem = problemOf(element);
      return problem ? `"${element.textContent}" ${problem}` : [];
    });
}
