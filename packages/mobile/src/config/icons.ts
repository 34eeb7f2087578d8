// Maps each IconName of the shared package to its Lucide component.

import type { IconName } from '@hereabouts/shared';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import AtSign from 'lucide-react-native/icons/at-sign';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';

export const ICONS: Record<IconName, LucideIcon> = {
  armchair: Armchair,
  'at-sign': AtSign,
  'badge-check': BadgeCheck,
  'badge-percent': BadgePercent,
  'calendar-days': CalendarDays,
  camera: Camera,
  check: Check,
  'circle-alert': CircleAlert,
  'circle-dashed': CircleDashed,
  clock: Clock,
  eye: Eye,
  'eye-off': EyeOff,
  flag: Flag,
  heart: Heart,
  'heart-handshake': HeartHandshake,
  'locate-fixed': LocateFixed,
  lock: Lock,
  map: MapIcon,
  'map-pin': MapPin,
  megaphone: Megaphone,
  'megaphone-off': MegaphoneOff,
  'messages-square': MessagesSquare,
  'paw-print': PawPrint,
  'shield-alert': ShieldAlert,
  'shield-check': ShieldCheck,
  smartphone: Smartphone,
  store: Store,
  'traffic-cone': TrafficCone,
  trash: Trash,
  'triangle-alert': TriangleAlert,
  truck: Truck,
};

/** Adds `icon`, the component of its `iconName`, to each of `definitions`. */
export function resolveIcons<
  Definitions extends Record<string, { iconName: IconName }>,
>(definitions: Definitions) {
  return Object.fromEntries(
    Object.entries(definitions).map(([key, definition]) => [
      key,
      { ...definition, icon: ICONS[definition.iconName] },
    ])
  ) as { [Key in keyof Definitions]: Definitions[Key] & { icon: LucideIcon } };
}
