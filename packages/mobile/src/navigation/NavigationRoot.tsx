// The themed NavigationContainer, with the portal host for sheets and toasts.

import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { FeedbackHost } from '../components/common/FeedbackHost';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { MemberActionProvider } from '../context/MemberActionContext';
import { ModalOverlayProvider } from '../context/ModalOverlayContext';
import { useTheme } from '../context/ThemeContext';
import { createLinkingOptions } from './linking';
import { StackNavigator } from './StackNavigator';

export function NavigationRoot() {
  const { colors, isDark } = useTheme();
  const { linkPrefixes } = useDeviceServices();
  const linking = useMemo(
    () => createLinkingOptions(linkPrefixes),
    [linkPrefixes]
  );
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.disputed },
  };

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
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
