const DRAG_DISTANCE = 12;

/** A mouse sends a click at the end of a drag. A finger does not, so this drops that click. */
export function suppressClicksAfterDrag(): void {
  let startX = 0;
  document.addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
