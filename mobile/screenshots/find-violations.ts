/**
 * Lists controls with no name or a target under 44 points, and texts that overflow the screen or
 * wrap every few letters. Serialized and run in the page, so it can use no import or closure.
 */
export function findViolations(): string[] {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch"];
  const CONTROLS = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();

  const findVisible = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const getName = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).trim();
  const isInHorizontalScroll = (element: HTMLElement | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || isInHorizontalScroll(element.parentElement));

  const violations: string[] = [];
  for (const control of findVisible(CONTROLS)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!getName(control)) violations.push(`No name: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      violations.push(`Target of ${width} × ${height}: ${getName(control)}`);
    }
  }
  // React Native for Web sets `dir` on every Text.
  for (const element of findVisible(`[dir=auto], ${CONTROLS}`)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroll(element)) {
      violations.push(`Horizontal overflow: ${getName(element)}`);
    }
    if (width < MIN_TARGET_SIZE && height > 2 * MIN_TARGET_SIZE) {
      violations.push(`Wraps at a width of ${width}: ${getName(element)}`);
    }
  }
  return violations;
}
