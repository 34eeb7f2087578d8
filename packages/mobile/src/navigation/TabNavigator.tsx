// The bottom tab navigator. It also mounts the app-wide listener hooks.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Hexagon from 'lucide-react-native/icons/hexagon';
import MapIcon from 'lucide-react-native/icons/map';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { formatBadgeCount } from '../helpers/format/formatBadgeCount';
import { useSessionCleanup } from '../hooks/auth/useSignOut';
import { useDraftRecovery } from '../hooks/compose/useDraft';
import { useBlockSync } from '../hooks/moderation/useBlocks';
import { useModerationEvents } from '../hooks/moderation/useModeration';
import { useNotificationEvents } from '../hooks/notifications/useNotificationEvents';
import { useUnreadCount } from '../hooks/notifications/useNotifications';
import { useDeviceRegistration } from '../hooks/notifications/useNotificationSettings';
import { usePostSync } from '../hooks/post/usePostSync';
import {
  useAnswerableQuestions,
  useQuestionEvents,
} from '../hooks/pulse/useQuestions';
import { CityScreen } from '../screens/main/CityScreen';
import { FeedScreen } from '../screens/main/FeedScreen';
import { MapScreen } from '../screens/main/MapScreen';
import { ProfileScreen } from '../screens/main/ProfileScreen';
import { PulseScreen } from '../screens/main/PulseScreen';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 54;

function createIconOptions(Glyph: LucideIcon) {
  return {
    tabBarIcon: ({ color }: { color: string }) => (
      <Glyph size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const answerableCount = useAnswerableQuestions().length;
  useQuestionEvents();
  usePostSync();
  useBlockSync();
  useNotificationEvents();
  useModerationEvents();
  useDeviceRegistration();
  useSessionCleanup();
  useDraftRecovery();

  function createBadgeOptions(
    count: number,
    label: string,
    backgroundColor: string
  ) {
    if (count === 0) return {};
    return {
      tabBarBadge: formatBadgeCount(count),
      tabBarBadgeStyle: [
        styles.badge,
        { backgroundColor, color: colors.onPrimary },
      ],
      tabBarAccessibilityLabel: label,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={createIconOptions(Rows3)}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createIconOptions(MapIcon)}
      />
      <Tab.Screen
        name="Pulse"
        component={PulseScreen}
        options={{
          ...createIconOptions(MessagesSquare),
          ...createBadgeOptions(
            answerableCount,
            `Pulse, ${answerableCount} to answer`,
            colors.primary
          ),
        }}
      />
      <Tab.Screen
        name="City"
        component={CityScreen}
        options={createIconOptions(Hexagon)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{
          ...createIconOptions(CircleUserRound),
          ...createBadgeOptions(
            unreadCount,
            `Profile, ${unreadCount} unread`,
            colors.disputed
          ),
        }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  badge: { end: -9, fontSize: 11, fontWeight: '700' },
});
