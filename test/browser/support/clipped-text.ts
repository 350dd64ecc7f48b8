/** Runs in the page. Lists the texts in front that are cut off or spill out of what holds them. */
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

  function problemOf(element) {
    const box = element.getBoundingClientRect();
    if (box.width === 0) return null;
    if ((box.left < -SLACK || box.right > innerWidth + SLACK) && !scrollsSideways(element))
      return 'off the screen';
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
