// The label, icon and colour of each post state. The icon repeats the meaning
// for people who cannot tell the colours apart.

import type { PostState } from '@hereabouts/shared';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { Tone } from '../theme/colors';

export const POST_STATES: Record<
  PostState,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  verified: { label: 'Verified', icon: Check, tone: 'verified' },
  unverified: { label: 'Unverified', icon: CircleDashed, tone: 'unverified' },
  disputed: { label: 'Disputed', icon: CircleAlert, tone: 'disputed' },
  expired: { label: 'Ended', icon: Clock, tone: 'unverified' },
  hidden: { label: 'Hidden', icon: EyeOff, tone: 'warning' },
};
