// A row with an account's handle and age. A press opens Account review.

import type { AccountSummary } from '@hereabouts/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatAge } from '../../helpers/format/formatTime';
import { isNewAccount } from '../../helpers/moderation/accountStatus';
import { useClock } from '../../hooks/useClock';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface AccountLinkProps {
  account: AccountSummary;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function AccountLink({ account, detail, style }: AccountLinkProps) {
  const navigation = useNavigation();
  const clock = useClock();
  const ageColor = isNewAccount(account, clock) ? 'warning' : 'secondaryText';

  return (
    <Touchable
      accessibilityHint="Reviews the account"
      // Uses push(): navigate() would replace an open AccountReview route.
      onPress={() =>
        navigation.dispatch(
          StackActions.push('AccountReview', { userId: account.id })
        )
      }
      style={[styles.row, style]}
    >
      <Avatar handle={account.handle} size={30} />
      <View style={styles.text}>
        <AppText variant="chip">@{account.handle}</AppText>
        <AppText
          variant="meta"
          color={account.is_banned ? 'disputed' : ageColor}
        >
          {account.is_banned
            ? 'Banned'
            : `Joined ${formatAge(account.created_at, clock)}`}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="meta" color="secondaryText" isCompact>
          {detail}
        </AppText>
      )}
      <Icon icon={ChevronRight} size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
});
