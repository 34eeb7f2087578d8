/* The page around the phone. */

@import '@fontsource-variable/inter';

body {
  margin: 0;
  font:
    14px/1.4 'Inter Variable',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

main {
  --surface: light-dark(#fff, #1f1f23);
  --fill: light-dark(#f0f0f5, #2d2d33);
  --secondary: light-dark(#5c5c64, #a4a4ad);
  --primary: light-dark(#0b62e0, #5aa2ff);
  box-sizing: border-box;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  min-height: 100vh;
  padding: 16px;
  background: light-dark(#e4e4ec, #09090b);
  color: light-dark(#111114, #f5f5f7);
}

.phone {
  overflow: clip;
  border: 10px solid #17171a;
  background: #17171a;
  box-shadow:
    0 0 0 2px #55555c,
    0 24px 60px #0004;

  iframe {
    display: block;
    border: 0;
    transform-origin: 0 0;
  }
}

/* Beside the phone, the controls scroll by themselves. */
@media (min-width: 1000px) {
  aside {
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}

aside {
  display: grid;
  gap: 12px;
  width: 470px;
}

h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
  font-size: 22px;
}

section {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

h2 {
  margin: 0;
  font-size: 15px;
}

.row {
  display: grid;
  grid-template-columns: 84px 1fr;
  align-items: baseline;

  > span {
    color: var(--secondary);
    font-size: 13px;
  }

  > div,
  form {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 6px;
  }
}

button,
input {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 9px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 500;
}

input {
  width: 118px;
}

button {
  cursor: pointer;

  &:hover {
    box-shadow: inset 0 0 0 1px var(--primary);
  }

  &:active {
    opacity: 0.7;
  }

  &[aria-pressed='true'] {
    background: var(--primary);
    color: light-dark(#fff, #06142b);
  }
}

code {
  font-size: 18px;
  font-weight: 700;
  user-select: all;
}

output {
  color: var(--secondary);
  font-size: 13px;

  &:empty {
    display: none;
  }
}
