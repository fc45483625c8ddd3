const COLOR_SCHEME_KEY = 'periwinkle-launch-color-scheme';

/** Does what the native projects do: applies the last theme override before the app loads. */
export function restoreLaunchAppearance(): void {
  const root = document.documentElement;
  root.style.colorScheme = localStorage.getItem(COLOR_SCHEME_KEY) ?? '';
  // `Appearance.setColorScheme` writes the override to this style property.
  const observer = new MutationObserver(() =>
    localStorage.setItem(COLOR_SCHEME_KEY, root.style.colorScheme),
  );
  observer.observe(root, { attributeFilter: ['style'] });
}
