html {
  /* The phone's launch background, shown until the stored data has loaded. */
  color-scheme: light dark;
  background: light-dark(#f7f7fb, #121218);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.date-time-field {
  position: relative;
  border-radius: 22px;
}

.date-time-field:has(:focus-visible) {
  outline: auto;
}

.date-time-field input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

/* The app draws its own focus state for text fields, and a title takes the focus only to be read. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* Keeps the focus ring visible inside a parent that clips. */
:focus-visible {
  outline-offset: -2px;
}

/*
 * On a phone, a covered screen keeps its layout. The navigator's `display: none` would make a
 * virtualised list measure its rows as empty and lose its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
