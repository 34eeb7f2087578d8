// A Row with an icon tile and a chevron, for navigation.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  onPress: () => void;
  subtitle?: string;
  tone?: Tone;
  badge?: ReactNode;
}

export function LinkRow({ icon, tone, ...rowProps }: LinkRowProps) {
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Icon icon={ChevronRight} size={18} color="secondaryText" />}
      {...rowProps}
    />
  );
}
