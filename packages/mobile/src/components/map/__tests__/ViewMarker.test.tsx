import { act, render, screen } from '@testing-library/react-native';
import { createMockDeviceServices } from '../../../__tests__/support/mockDeviceServices';
import { DeviceServicesContext } from '../../../context/DeviceServicesContext';
import * as themeContext from '../../../context/ThemeContext';
import { DARK_THEME, LIGHT_THEME } from '../../../theme/colors';
import { ViewMarker } from '../ViewMarker';

const device = createMockDeviceServices();

function DeviceProvider({ children }) {
  return (
    <DeviceServicesContext value={device}>{children}</DeviceServicesContext>
  );
}

it('sets tracksViewChanges when the theme changes', () => {
  jest.useFakeTimers();
  const useTheme = jest
    .spyOn(themeContext, 'useTheme')
    .mockReturnValue(LIGHT_THEME);
  render(<ViewMarker />, { wrapper: DeviceProvider });
  act(() => jest.advanceTimersByTime(500));

  useTheme.mockReturnValue(DARK_THEME);
  screen.rerender(<ViewMarker />);

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
});
