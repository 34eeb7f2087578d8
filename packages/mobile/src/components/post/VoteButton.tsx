// A Confirm or Dispute button with its count and an optional renewal label.

import type { VoteKind } from '@hereabouts/shared';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface VoteButtonProps {
  kind: VoteKind;
  count: number;
  postTitle: string;
  isChosen: boolean;
  /** The label of the chosen button while the vote can be renewed. */
  renewalLabel: string | null;
  /** True while the vote's request is in flight. */
  isPending: boolean;
  /** Mutes the button. It stays enabled, so that a tap can show the reason. */
  isOutOfRange: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const VOTE_KINDS = {
  confirm: {
    label: 'Confirm',
    chosenLabel: 'Confirmed',
    icon: Check,
    tone: 'verified',
  },
  dispute: {
    label: 'Dispute',
    chosenLabel: 'Disputed',
    icon: X,
    tone: 'disputed',
  },
} as const;

export function VoteButton({
  kind,
  count,
  postTitle,
  isChosen,
  renewalLabel,
  isPending,
  isOutOfRange,
  isDisabled,
  onPress,
}: VoteButtonProps) {
  const { colors } = useTheme();
  const { icon, tone, ...labels } = VOTE_KINDS[kind];
  const label = renewalLabel ?? (isChosen ? labels.chosenLabel : labels.label);
  const isMuted = isOutOfRange && !isChosen;
  const activeColor = isChosen ? tone : 'text';
  const color = isMuted ? 'secondaryText' : activeColor;
  const activeIcon = renewalLabel ? RefreshCw : icon;
  const tint = isMuted ? colors.background : colors[`${tone}Tint`];

  return (
    <Touchable
      aria-label={`${label}, ${count}, ${postTitle}`}
      accessibilityHint={isOutOfRange ? 'Out of range' : undefined}
      aria-selected={isChosen}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isChosen || isMuted
          ? { backgroundColor: tint, borderColor: tint }
          : { borderColor: colors.border },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon
          icon={isMuted ? MapPinOff : activeIcon}
          size={16}
          color={color}
          strokeWidth={isMuted ? 2 : 2.6}
        />
      )}
      <AppText
        variant="label"
        color={color}
        isCompact
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant="label"
        color={isChosen ? tone : 'secondaryText'}
        isCompact
        adjustsFontSizeToFit
        style={styles.count}
      >
        {count}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  count: { fontWeight: '500' },
});
