// The member's avatar, handle and role, with the button that edits the handle.

import type { User } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AccountIdentity } from '../common/AccountIdentity';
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
      <AccountIdentity
        handle={handle}
        role={user.role}
        joinDate={format(user.created_at, 'MMMM yyyy')}
        trailing={
          <RoundButton
            icon={Pencil}
            variant="plain"
            color="primary"
            accessibilityLabel="Change handle"
            onPress={() => navigation.navigate('EditHandle')}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.xs },
});
