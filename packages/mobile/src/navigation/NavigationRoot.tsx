// The themed NavigationContainer, with the portal host for sheets and toasts.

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
