// An account's avatar, handle, join date and role.

import type { Role } from '@hereabouts/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Badge } from './Badge';

interface AccountIdentityProps {
  handle: string;
  role: Role;
  /** The text after "Joined". */
  joinDate: string;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function AccountIdentity({
  handle,
  role,
  joinDate,
  badge,
  trailing,
}: AccountIdentityProps) {
  return (
    <View style={styles.row}>
      <Avatar handle={handle} size={56} />
      <View style={styles.text}>
        <AppText variant="cardTitle" isCompact adjustsFontSizeToFit>
          @{handle}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" color="secondaryText">
            Joined {joinDate}
          </AppText>
          {role === 'moderator' && (
            <Badge label="Moderator" icon={ShieldCheck} tone="verified" />
          )}
          {badge}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: SPACING.md },
  details: { alignItems: 'flex-start', gap: SPACING.xs },
});
