// The navigation container in the app's theme, with sheets and toasts above it.

import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { FeedbackHost } from '../components/common/FeedbackHost';
import { MemberActionProvider } from '../context/MemberActionContext';
import { ModalOverlayProvider } from '../context/ModalOverlayContext';
import { useTheme } from '../context/ThemeContext';
import { StackNavigator } from './StackNavigator';

export function NavigationRoot() {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.disputed },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <MemberActionProvider>
        <PortalProvider>
          <ModalOverlayProvider>
            <StackNavigator />
            <FeedbackHost />
          </ModalOverlayProvider>
        </PortalProvider>
      </MemberActionProvider>
    </NavigationContainer>
  );
}
