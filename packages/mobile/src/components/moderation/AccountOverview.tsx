// The Account review card with the account's handle, age, status and report totals.

import type { AccountReview } from '@hereabouts/shared';
import Ban from 'lucide-react-native/icons/ban';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatAge, formatDateTime } from '../../helpers/format/formatTime';
import { isNewAccount } from '../../helpers/moderation/accountStatus';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { AccountIdentity } from '../common/AccountIdentity';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';

interface TotalProps {
  label: string;
  count: number;
  subsetLabel: string;
  subsetCount: number;
}

function Total({ label, count, subsetLabel, subsetCount }: TotalProps) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      style={[styles.total, { backgroundColor: colors.background }]}
    >
      <AppText variant="heading">{count}</AppText>
      <AppText variant="meta" color="secondaryText">
        {label}
      </AppText>
      {subsetCount > 0 && (
        <AppText variant="meta" color="warning">
          {subsetCount} {subsetLabel}
        </AppText>
      )}
    </View>
  );
}

export function AccountOverview({ account }: { account: AccountReview }) {
  const { handle, is_banned, suspended_until, reports_made, reports_received } =
    account;
  const clock = useClock();

  return (
    <Card style={styles.card}>
      <AccountIdentity
        handle={handle}
        role={account.role}
        joinDate={formatAge(account.created_at, clock)}
        badge={
          isNewAccount(account, clock) && (
            <Badge label="New account" icon={Sparkles} tone="warning" />
          )
        }
      />
      {is_banned && (
        <Notice
          icon={Ban}
          tone="disputed"
          message="Banned. Neighbors can’t see what they wrote, and their votes and reports don’t count."
        />
      )}
      {!is_banned && suspended_until !== null && (
        <Notice
          icon={UserX}
          message={`Suspended until ${formatDateTime(new Date(suspended_until), clock)}.`}
        />
      )}
      <View style={styles.totals}>
        <Total
          label="Reports received"
          count={reports_received.total_count}
          subsetLabel="on deleted content"
          subsetCount={reports_received.deleted_content_count}
        />
        <Total
          label="Reports made"
          count={reports_made.total_count}
          subsetLabel="dismissed"
          subsetCount={reports_made.dismissed_count}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  totals: { flexDirection: 'row', gap: SPACING.sm },
  total: { flex: 1, padding: 10, borderRadius: RADII.control },
});
