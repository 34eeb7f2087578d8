// The followed people.

import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useFollows } from '../../hooks/follows/useFollows';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListCaption } from '../common/ListCaption';
import { QueryList } from '../common/QueryList';
import { FollowCard } from './FollowCard';

export function PersonList() {
  const navigation = useNavigation();
  const query = useFollows();
  const people = query.data?.filter(follow => follow.target_type === 'person');

  return (
    <QueryList
      query={query}
      items={people}
      renderItem={({ item }) => (
        <FollowCard
          followId={item.id}
          name={`@${item.person_handle}`}
          leading={<Avatar handle={item.person_handle} />}
          confirmationMessage="You can follow them again from one of their posts."
        />
      )}
      keyExtractor={person => person.id}
      header={
        Boolean(people?.length) && (
          <ListCaption text="You’re notified when these people post. They can’t see that you follow them." />
        )
      }
      emptyState={
        <EmptyState
          icon={Users}
          title="No people yet"
          message="Open a post and tap Follow beside its author to hear when they post again."
        >
          <Button
            label="Browse the feed"
            size="small"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true })
            }
          />
        </EmptyState>
      }
    />
  );
}
