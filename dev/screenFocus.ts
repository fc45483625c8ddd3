/**
 * On a phone, a covered screen cannot take the focus. In a browser the navigator only marks it
 * `aria-hidden`, so this makes it inert too, and restores its focus when it is uncovered.
 */
export function confineFocusToActiveScreen(): void {
  const focusTargetsByScreen = new WeakMap<HTMLElement, HTMLElement>();
  // Two are kept, because a new screen can take the focus before the old one is marked.
  let recentFocusTargets: HTMLElement[] = [];

  document.addEventListener('focusin', ({ target }) => {
    recentFocusTargets = [target as HTMLElement, ...recentFocusTargets].slice(0, 2);
  });

  function updateScreen(screen: HTMLElement): void {
    screen.inert = screen.ariaHidden === 'true';
    const focusTarget = recentFocusTargets.find(target => screen.contains(target));
    if (!screen.inert) {
      focusTargetsByScreen.get(screen)?.focus({ preventScroll: true });
      focusTargetsByScreen.delete(screen);
    } else if (focusTarget) {
      focusTargetsByScreen.set(screen, focusTarget);
    }
  }

  const observer = new MutationObserver(mutations =>
    mutations.forEach(({ target }) => updateScreen(target as HTMLElement)),
  );
  observer.observe(document.body, { attributeFilter: ['aria-hidden'], subtree: true });
}
