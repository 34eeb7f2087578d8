// The followed people, and the button that adds one.

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMemberAction } from '../../context/MemberActionContext';
import { useFollows } from '../../hooks/follows/useFollows';
import { Avatar } from '../common/Avatar';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListCaption } from '../common/ListCaption';
import { QueryList } from '../common/QueryList';
import { FollowCard } from './FollowCard';

export function PersonList() {
  const navigation = useNavigation();
  const { runAsMember } = useMemberAction();
  const query = useFollows();
  const people = query.data?.filter(follow => follow.target_type === 'person');

  return (
    <>
      <QueryList
        query={query}
        items={people}
        renderItem={({ item }) => (
          <FollowCard
            followId={item.id}
            name={`@${item.person_handle}`}
            leading={<Avatar handle={item.person_handle} />}
            confirmationMessage="You can follow them again by their handle."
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
            message="Add someone by their handle, or tap Follow beside the author of a post."
          />
        }
      />
      <BottomBar>
        <Button
          label="Add a person"
          icon={Plus}
          onPress={() => runAsMember(() => navigation.navigate('FollowPerson'))}
        />
      </BottomBar>
    </>
  );
}
