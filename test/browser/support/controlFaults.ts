/**
 * Runs in the page. Scrolls to each control of the frontmost screen or dialog, and describes those
 * that are too small, off screen or covered, or whose label overflows them.
 */
export function findControlFaults() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    '[role="button"], [role="radio"], [role="switch"], [role="slider"], textarea, select';

  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  // `scrollIntoView` is not used, since it also scrolls clipped views, which a finger cannot.
  const scrollViews = [...root.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );

  const getCenterY = ({ top, height }: DOMRect) => top + height / 2;
  const containsRect = (outer: DOMRect, inner: DOMRect) =>
    inner.left >= outer.left - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE;

  function findFault(control: Element) {
    const scrollView = scrollViews.findLast((view) => view.contains(control));
    const viewRect = (scrollView ?? document.body).getBoundingClientRect();
    scrollView?.scrollBy(0, getCenterY(control.getBoundingClientRect()) - getCenterY(viewRect));

    const rect = control.getBoundingClientRect();
    const hitElement = document.elementFromPoint(rect.left + rect.width / 2, getCenterY(rect));
    const labels = [...control.querySelectorAll('[dir="auto"]')];
    if (Math.min(rect.width, rect.height) < MIN_TARGET_SIZE - TOLERANCE) return 'is too small';
    if (!containsRect(document.body.getBoundingClientRect(), rect)) return 'is off screen';
    if (!control.contains(hitElement)) return 'is covered';
    if (!labels.every((label) => containsRect(rect, label.getBoundingClientRect()))) {
      return 'is smaller than its label';
    }
    return null;
  }

  const scrollOffsets = scrollViews.map(({ scrollTop }) => scrollTop);
  const faults = [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const fault = findFault(control);
      return fault ? `"${control.ariaLabel ?? control.textContent}" ${fault}` : [];
    });
  scrollViews.forEach((view, index) => (view.scrollTop = scrollOffsets[index]));
  return faults;
}
