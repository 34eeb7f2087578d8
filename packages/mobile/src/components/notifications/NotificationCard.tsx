// A notification's card. A press opens its target.

import type { NotificationKind, UserNotification } from '@hereabouts/shared';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatAge } from '../../helpers/format/formatTime';
import { useNotificationTarget } from '../../hooks/notifications/useNotificationTarget';
import { useClock } from '../../hooks/useClock';
import type { Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

const KIND_ICONS: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  follow: { icon: Star, tone: 'warning' },
  pulse_answer: { icon: MessagesSquare, tone: 'primary' },
  content_hidden: { icon: EyeOff, tone: 'warning' },
  safety_alert: { icon: ShieldAlert, tone: 'disputed' },
  post_update: { icon: MessageCircle, tone: 'primary' },
  post_verified: { icon: BadgeCheck, tone: 'verified' },
  post_disputed: { icon: CircleAlert, tone: 'disputed' },
  post_closed: { icon: CircleCheck, tone: 'unverified' },
  still_missing: { icon: PawPrint, tone: 'warning' },
};

export function NotificationCard({
  notification,
}: {
  notification: UserNotification;
}) {
  const { kind, title, body, is_read, created_at } = notification;
  const { colors } = useTheme();
  const { openTarget } = useNotificationTarget();
  const age = formatAge(created_at, useClock());

  return (
    <Touchable
      aria-label={`${is_read ? '' : 'Unread, '}${title}, ${body}, ${age}`}
      onPress={() => openTarget(notification)}
    >
      <Card style={styles.card}>
        <IconTile {...KIND_ICONS[kind]} size={40} />
        <View style={styles.text}>
          <AppText variant="meta" color="secondaryText">
            {title}
          </AppText>
          <AppText
            variant="label"
            numberOfLines={3}
            style={is_read && styles.readBody}
          >
            {body}
          </AppText>
          <AppText variant="meta" color={is_read ? 'secondaryText' : 'primary'}>
            {age}
          </AppText>
        </View>
        {!is_read && (
          <View style={[styles.dot, { backgroundColor: colors.primary }]} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  readBody: { fontWeight: '400' },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: RADII.pill },
});
