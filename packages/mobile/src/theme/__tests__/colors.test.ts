import { DARK_THEME, LIGHT_THEME } from '../colors';

// WCAG 2's relative luminance and contrast ratio.
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const [darker, lighter] = colorPair
    .map(calculateLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs({ colors, categoryColors }) {
  const tones = ['primary', 'verified', 'unverified', 'disputed', 'warning'];
  return [
    ...['background', 'surface', 'fill'].flatMap(background => [
      [colors.text, colors[background]],
      [colors.secondaryText, colors[background]],
    ]),
    ...tones.flatMap(tone => [
      [colors[tone], colors[`${tone}Tint`]],
      [colors[tone], colors.background],
      [colors.onPrimary, colors[tone]],
    ]),
    ...Object.values(categoryColors).map(({ color, tint }) => [color, tint]),
  ];
}

it.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])(
  'has a text contrast ratio of at least 4.5 in the %s theme',
  (_name, theme) => {
    expect(
      listTextPairs(theme).filter(pair => calculateContrast(pair) < 4.5)
    ).toEqual([]);
  }
);
