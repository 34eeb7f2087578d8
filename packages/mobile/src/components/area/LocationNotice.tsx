// A Notice with the location failure, and a retry or a link to the system settings.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { LOCATION_FAILURES } from '../../config/locationFailures';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useLocation } from '../../context/LocationContext';
import { useLocateUser } from '../../hooks/area/useLocateUser';
import { Notice } from '../common/Notice';

export function LocationNotice() {
  const { openSystemSettings } = useDeviceServices();
  const { failure } = useLocation();
  const { locateUser, isLocating } = useLocateUser();
  if (!failure) return null;
  if (isLocating)
    return <Notice icon={MapPinOff} message="Looking for your position…" />;

  const { title, needsSettings } = LOCATION_FAILURES[failure];
  const action = needsSettings
    ? { label: 'Open settings', onPress: () => void openSystemSettings() }
    : { label: 'Try again', onPress: locateUser };

  return <Notice icon={MapPinOff} message={title} action={action} />;
}
