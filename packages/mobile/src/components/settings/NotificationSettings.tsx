// The Settings section with the permission notice and the notification switches.

import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationSettings';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { NotificationSwitch } from './NotificationSwitch';

const SWITCHES = [
  {
    name: 'notify_follows',
    title: 'Follows',
    subtitle:
      'New posts from places and people you follow, and from your topics nearby',
  },
  {
    name: 'notify_pulse',
    title: 'Pulse answers',
    subtitle: 'Answers to your questions',
  },
  {
    name: 'notify_updates',
    title: 'Updates on posts',
    subtitle:
      'News on posts you made or updated. Pet sightings and claims also come by e-mail',
  },
  {
    name: 'notify_safety',
    title: 'Safety alerts nearby',
    subtitle: 'Safety posts around you or in a place you follow',
  },
] as const;

export function NotificationSettings() {
  const { openSystemSettings } = useDeviceServices();
  const { permission, requestPermission } = useNotificationPermission();
  const { user } = useSession();
  const { preferences, updatePreferences } = usePreferences();

  function setSignedOutSafetyAlerts(isOn: boolean) {
    updatePreferences({ hasSignedOutSafetyAlerts: isOn });
    if (isOn) requestPermission();
  }

  return (
    <Section
      title="Notifications"
      footnote="Notifications arrive only while Hereabouts is open, so don’t rely on them in an emergency. Missed ones wait in your profile."
    >
      {permission === 'undecided' && (
        <Notice
          icon={BellRing}
          tone="primary"
          message="Your phone needs your OK to show notifications."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      )}
      {permission === 'denied' && (
        <Notice
          icon={BellOff}
          message="Notifications are off for Hereabouts on this phone."
          action={{
            label: 'Open settings',
            onPress: () => void openSystemSettings(),
          }}
        />
      )}
      <RowGroup>
        {user ? (
          SWITCHES.map(switchProps => (
            <NotificationSwitch
              key={switchProps.name}
              {...switchProps}
              onTurnOn={requestPermission}
            />
          ))
        ) : (
          <SwitchRow
            title="Safety alerts nearby"
            subtitle="Safety posts around you"
            isOn={preferences.hasSignedOutSafetyAlerts}
            onChange={setSignedOutSafetyAlerts}
          />
        )}
      </RowGroup>
    </Section>
  );
}
