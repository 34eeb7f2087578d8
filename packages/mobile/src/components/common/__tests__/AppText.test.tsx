import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';

jest.mock('../../../context/ThemeContext', () => ({
  useTheme: () => require('../../../theme/colors').LIGHT_THEME,
}));

it.each([
  [{ style: { lineHeight: 30 } }, 30],
  [{ adjustsFontSizeToFit: true }, undefined],
  [{ adjustsFontSizeToFit: true, style: { lineHeight: 30 } }, undefined],
])('with the props %j has the lineHeight %s', (props, expected) => {
  render(<AppText {...props}>Confirm</AppText>);

  const { style } = screen.getByText('Confirm').props;

  expect(StyleSheet.flatten(style).lineHeight).toBe(expected);
});
