// The member's avatar, handle and role, with the button that edits the handle.

import type { User } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { RoundButton } from '../common/RoundButton';

interface IdentityCardProps {
  user: User;
  handle: string;
}

export function IdentityCard({ user, handle }: IdentityCardProps) {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Avatar handle={handle} size={56} />
      <View style={styles.text}>
        <AppText variant="cardTitle" isCompact adjustsFontSizeToFit>
          @{handle}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          Joined {format(new Date(user.created_at), 'MMMM yyyy')}
        </AppText>
        {user.role === 'moderator' && (
          <View style={styles.role}>
            <Badge label="Moderator" icon={ShieldCheck} tone="verified" />
          </View>
        )}
      </View>
      <RoundButton
        icon={Pencil}
        variant="plain"
        color="primary"
        accessibilityLabel="Change handle"
        onPress={() => navigation.navigate('EditHandle')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  text: { flex: 1, marginLeft: SPACING.md },
  role: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
