// The Account review screen's bottom bar with the Ban and Reinstate buttons.

import type { AccountReview } from '@hereabouts/shared';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../context/useAppStatus';
import {
  describeAccountAction,
  listAccountActions,
} from '../../helpers/moderation/moderationActions';
import { useModerationAction } from '../../hooks/moderation/useModeration';
import { SPACING } from '../../theme/metrics';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';

const BUTTON_APPEARANCES = {
  ban: { icon: Ban, variant: 'caution' },
  reinstate: { icon: UserCheck, variant: 'secondary' },
} as const;

export function AccountActionBar({ account }: { account: AccountReview }) {
  const { confirmAndApply, pendingAction } = useModerationAction(account.id);
  const isOnline = useIsOnline();

  return (
    <BottomBar>
      <View style={styles.row}>
        {listAccountActions(account).map(action => {
          const text = describeAccountAction(action, account);
          return (
            <Button
              key={action}
              {...BUTTON_APPEARANCES[action]}
              label={text.label}
              isDisabled={!isOnline || pendingAction !== null}
              isLoading={pendingAction === action}
              onPress={() =>
                void confirmAndApply(
                  {
                    target_type: 'account',
                    target_id: account.id,
                    action,
                    expected_version: account.version,
                  },
                  text
                )
              }
              style={styles.button}
            />
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
