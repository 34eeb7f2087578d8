// The list of the user's blocked users.

import Ban from 'lucide-react-native/icons/ban';
import { useBlockedUsers } from '../../hooks/moderation/useBlocks';
import { EmptyState } from '../common/EmptyState';
import { ListCaption } from '../common/ListCaption';
import { QueryList } from '../common/QueryList';
import { BlockedUserCard } from './BlockedUserCard';

export function BlockedUserList() {
  const query = useBlockedUsers();

  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={({ item }) => <BlockedUserCard user={item} />}
      keyExtractor={user => user.id}
      header={
        Boolean(query.data?.length) && (
          <ListCaption text="You don’t see their posts, updates, questions or answers. They aren’t told, and can still see yours." />
        )
      }
      emptyState={
        <EmptyState
          icon={Ban}
          tone="unverified"
          title="You haven’t blocked anyone"
          message="To stop seeing someone, choose Block in the menu on their post, question or answer."
        />
      }
    />
  );
}
