/* The phone's system layer: font, safe areas, status bar, banners and dialogs. */

@font-face {
  font-family: 'Phone System';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
  /* Inter is wider than the phones' system fonts. */
  size-adjust: 96%;
}

:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

* {
  font-family: 'Phone System', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  /* A browser gives these an intrinsic width, which the phone does not. */
  min-width: 0;
  outline: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding of the
   element with which react-native-safe-area-context measures those values. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-bar {
  position: fixed;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 8px;
  font-size: 13px;
  font-weight: 600;

  &::before {
    content: attr(data-time);
  }
}

@media (min-height: 800px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  .status-bar {
    padding: 2px 30px 0 42px;
    font-size: 17px;
  }

  .home-bar {
    inset: auto calc(50% - 67px) 8px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
}

@media (min-height: 900px) {
  :root {
    --inset-top: 59px;
  }
}

#banners {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  display: grid;
  gap: 8px;
}

.banner,
.picker {
  border: 0;
  border-radius: 22px;
  background: light-dark(#fafafc, #34343a);
  box-shadow: 0 8px 32px #0004;
}

.banner {
  padding: 12px 16px 12px 62px;
  background-image: url('/icon.svg');
  background-position: 12px 12px;
  background-size: 38px;
  background-repeat: no-repeat;
  font: inherit;
  font-size: 15px;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
  cursor: pointer;

  strong {
    display: block;
  }
}

.picker {
  padding: 20px;

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
  }

  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
    font-weight: 600;
  }

  input,
  button {
    height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    background: #8882;
    font: inherit;
  }

  [type='submit'] {
    background: #0b62e0;
    color: white;
  }
}

/* A multiline TextInput grows with its text on the phone. */
textarea {
  field-sizing: content;
}

/* The shape of the phone's switch, in place of react-native-web's. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;

  > div:first-child {
    height: 100%;
    border-radius: 15px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 26px !important;
    height: 26px !important;
    margin: 0 !important;
    background: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
}

/*
 * The web stack sets `display: none` on a covered screen. FlashList then measures
 * its rows as 0 px and loses the scroll position. A phone keeps the layout.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
