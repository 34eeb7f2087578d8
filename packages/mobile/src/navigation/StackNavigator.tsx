// The root stack: the location gate or the tabs, pushed screens, and modals.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RestrictionGate } from '../components/moderation/RestrictionNotice';
import { usePreferences } from '../context/PreferencesContext';
import { LocationGateScreen } from '../screens/auth/LocationGateScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AboutScreen } from '../screens/main/AboutScreen';
import { AskScreen } from '../screens/main/AskScreen';
import { BlockedUsersScreen } from '../screens/main/BlockedUsersScreen';
import { ChooseOnMapScreen } from '../screens/main/ChooseOnMapScreen';
import { ComposeScreen } from '../screens/main/ComposeScreen';
import { DeleteAccountScreen } from '../screens/main/DeleteAccountScreen';
import { EditHandleScreen } from '../screens/main/EditHandleScreen';
import { EditPostScreen } from '../screens/main/EditPostScreen';
import { FollowPersonScreen } from '../screens/main/FollowPersonScreen';
import { FollowingScreen } from '../screens/main/FollowingScreen';
import { FollowPlaceScreen } from '../screens/main/FollowPlaceScreen';
import { GuidelinesScreen } from '../screens/main/GuidelinesScreen';
import { LaterPostsScreen } from '../screens/main/LaterPostsScreen';
import { NotificationsScreen } from '../screens/main/NotificationsScreen';
import { PhotoViewerScreen } from '../screens/main/PhotoViewerScreen';
import { PlaceSearchScreen } from '../screens/main/PlaceSearchScreen';
import { PostDetailScreen } from '../screens/main/PostDetailScreen';
import { PrivacyScreen } from '../screens/main/PrivacyScreen';
import { PrivateUpdateScreen } from '../screens/main/PrivateUpdateScreen';
import { PulseThreadScreen } from '../screens/main/PulseThreadScreen';
import { SearchScreen } from '../screens/main/SearchScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { SightingsScreen } from '../screens/main/SightingsScreen';
import { AccountReviewScreen } from '../screens/moderation/AccountReviewScreen';
import { ModerationQueueScreen } from '../screens/moderation/ModerationQueueScreen';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

const MODAL_ROUTE_NAMES = new Set<keyof StackRoutes>([
  'PlaceSearch',
  'SignIn',
  'Guidelines',
  'Compose',
  'EditPost',
  'PrivateUpdate',
  'Ask',
  'FollowPlace',
  'FollowPerson',
  'EditHandle',
  'PhotoViewer',
]);

/**
 * Returns true for a modal route and any route above one. iOS cannot push onto
 * a modal, and defaults to a page sheet, which has different safe-area insets.
 */
function isPresentedModally(
  routes: { key: string; name: keyof StackRoutes }[],
  routeKey: string
): boolean {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  return routes
    .slice(0, routeIndex + 1)
    .some(({ name }) => MODAL_ROUTE_NAMES.has(name));
}

function renderRestrictionGate({ children }: { children: ReactElement }) {
  return <RestrictionGate>{children}</RestrictionGate>;
}

/** The gate and the tabs share the `Tabs` route, so Back from a linked post always works. */
function GatedTabs() {
  const { hasPassedLocationGate } = usePreferences().preferences;
  return hasPassedLocationGate ? <TabNavigator /> : <LocationGateScreen />;
}

export function StackNavigator() {
  return (
    <Stack.Navigator
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        ...(isPresentedModally(navigation.getState().routes, route.key) && {
          presentation: 'fullScreenModal',
          animation: 'slide_from_bottom',
        }),
      })}
    >
      <Stack.Screen name="Tabs" component={GatedTabs} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="LaterPosts" component={LaterPostsScreen} />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="PulseThread" component={PulseThreadScreen} />
      <Stack.Screen name="Sightings" component={SightingsScreen} />
      <Stack.Screen name="Following" component={FollowingScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="AccountReview" component={AccountReviewScreen} />
      <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
      <Stack.Screen name="ChooseOnMap" component={ChooseOnMapScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
      <Stack.Screen
        name="Compose"
        component={ComposeScreen}
        layout={renderRestrictionGate}
      />
      <Stack.Screen
        name="EditPost"
        component={EditPostScreen}
        layout={renderRestrictionGate}
      />
      <Stack.Screen
        name="PrivateUpdate"
        component={PrivateUpdateScreen}
        layout={renderRestrictionGate}
      />
      <Stack.Screen
        name="Ask"
        component={AskScreen}
        layout={renderRestrictionGate}
      />
      <Stack.Screen
        name="FollowPlace"
        component={FollowPlaceScreen}
        layout={renderRestrictionGate}
      />
      <Stack.Screen
        name="FollowPerson"
        component={FollowPersonScreen}
        layout={renderRestrictionGate}
      />
      <Stack.Screen name="EditHandle" component={EditHandleScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
