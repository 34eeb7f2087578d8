// A SwitchRow that saves a `notify_*` field of the account on each change.

import {
  useNotificationSwitch,
  type NotificationSwitchName,
} from '../../hooks/notifications/useNotificationSettings';
import { SwitchRow } from '../common/SwitchRow';

interface NotificationSwitchProps {
  name: NotificationSwitchName;
  title: string;
  subtitle: string;
  onTurnOn: () => void;
}

export function NotificationSwitch({
  name,
  title,
  subtitle,
  onTurnOn,
}: NotificationSwitchProps) {
  const { isOn, setIsOn } = useNotificationSwitch(name);

  function handleChange(isTurnedOn: boolean) {
    setIsOn(isTurnedOn);
    if (isTurnedOn) onTurnOn();
  }

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      isOn={isOn}
      onChange={handleChange}
    />
  );
}
