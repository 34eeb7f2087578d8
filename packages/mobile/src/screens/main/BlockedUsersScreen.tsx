// The Blocked users screen.

import { AccountScreen } from '../../components/common/AccountScreen';
import { BlockedUserList } from '../../components/settings/BlockedUserList';

export function BlockedUsersScreen() {
  return (
    <AccountScreen title="Blocked users">
      <BlockedUserList />
    </AccountScreen>
  );
}
