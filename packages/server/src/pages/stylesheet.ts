// The CSS of every page, with the colors of the app's light and dark themes.

import {
  CATEGORIES,
  DARK_THEME,
  LIGHT_THEME,
  TONES,
  type Theme,
} from '@hereabouts/shared';

function declareColors({ colors, categoryColors }: Theme): string {
  return [
    ...Object.entries(colors).map(([name, color]) => `--${name}: ${color};`),
    ...Object.entries(categoryColors).map(
      ([name, { color, tint }]) =>
        `--${name}: ${color}; --${name}Tint: ${tint};`
    ),
  ].join(' ');
}

/** A tone or category as a class name sets `--color` and `--tint`. */
const TONE_RULES = [...TONES, ...CATEGORIES]
  .map(
    name => `.${name} { --color: var(--${name}); --tint: var(--${name}Tint); }`
  )
  .join('\n');

export const STYLESHEET = `
:root { color-scheme: light dark; ${declareColors(LIGHT_THEME)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_THEME)} } }
${TONE_RULES}

* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  display: flex; flex-direction: column; gap: 16px; max-width: 592px; min-height: 100svh;
  margin: auto; padding: 16px; background: var(--background); color: var(--text);
  font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere;
}
main, form, .stack { display: grid; gap: 16px; align-content: start; }
main { flex: 1; }
section, .tight { display: grid; gap: 8px; }
svg { flex: none; width: 1.15em; height: 1.15em; }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2, label { padding: 0 4px; color: var(--secondaryText); font-size: 0.875rem; font-weight: 600; }
h3, dd { font-size: 0.9375rem; font-weight: 600; }
dt, .caption { color: var(--secondaryText); font-size: 0.875rem; }
.multiline { white-space: pre-line; }

header { display: flex; align-items: center; gap: 10px; font-size: 1.125rem; font-weight: 700; }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 16px; }
footer a { padding: 12px 0; color: var(--secondaryText); font-size: 0.875rem; }

.intro { display: grid; gap: 6px; padding: 16px 4px 8px; }
.intro .tile { margin-bottom: 10px; font-size: 28px; }
.intro p { color: var(--secondaryText); }
.card { padding: 16px; border-radius: 16px; background: var(--surface); }
.row { display: flex; gap: 14px; }
.tile {
  display: grid; place-items: center; flex: none; width: 2em; height: 2em; font-size: 20px;
  border-radius: 30%; background: var(--tint); color: var(--color);
}
.badge, .notice { display: flex; align-items: center; background: var(--tint); color: var(--color); font-weight: 600; }
.badge { gap: 4px; margin-left: auto; padding: 4px 10px; border-radius: 99px; font-size: 0.8125rem; }
.notice { gap: 10px; padding: 14px 16px; border-radius: 12px; }

.button {
  display: block; width: 100%; padding: 14px; border: 0; border-radius: 14px;
  background: var(--color); color: var(--onPrimary); cursor: pointer;
  font: inherit; font-size: 1.0625rem; font-weight: 600; text-align: center; text-decoration: none;
}
.button:hover { opacity: 0.9; }
.button:active { opacity: 0.75; }
.bottom-bar { position: sticky; bottom: 0; margin: -12px 0; padding: 12px 0; background: var(--background); }
input {
  width: 100%; padding: 13px 14px; border: 1px solid var(--secondaryText); border-radius: 12px;
  background: var(--surface); color: inherit; font: inherit;
}
input[aria-invalid='true'] { border-color: var(--disputed); }
.field-error { padding: 0 4px; color: var(--disputed); font-size: 0.875rem; font-weight: 500; }

.kind { display: flex; align-items: center; gap: 10px; color: var(--color); font-weight: 600; }
.kind .tile { font-size: 16px; }
.photos { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; border-radius: 16px; }
.photos a { flex: 1 0 88%; scroll-snap-align: start; }
.photos img {
  display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover;
  border-radius: 16px; background: var(--fill);
}
.facts { display: flex; flex-wrap: wrap; gap: 8px; }
.facts .card { flex: auto; padding: 10px 14px; border-radius: 12px; }

@media (min-width: 700px) { body { gap: 20px; padding-top: 40px; } }
`;
