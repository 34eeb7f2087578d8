// The followed places, and the way to add one.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useMemberAction } from '../../context/MemberActionContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useFollows } from '../../hooks/follows/useFollows';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/IconTile';
import { ListCaption } from '../common/ListCaption';
import { QueryList } from '../common/QueryList';
import { FollowCard } from './FollowCard';

export function PlaceList() {
  const navigation = useNavigation();
  const { runAsMember } = useMemberAction();
  const { formatRadius } = useDistanceFormat();
  const query = useFollows();
  const places = query.data?.filter(follow => follow.target_type === 'place');

  return (
    <>
      <QueryList
        query={query}
        items={places}
        renderItem={({ item }) => (
          <FollowCard
            followId={item.id}
            name={item.place_name}
            subtitle={`Within ${formatRadius(item.place_radius_m)}`}
            leading={<IconTile icon={MapPin} size={36} />}
            confirmationMessage="Its pin and radius are removed, and its safety alerts stop."
          />
        )}
        keyExtractor={place => place.id}
        header={
          Boolean(places?.length) && (
            <ListCaption text="You’re notified of new posts and safety alerts in these places, wherever you are." />
          )
        }
        emptyState={
          <EmptyState
            icon={MapPin}
            title="No places yet"
            message="Follow home, work or school to hear about posts and safety alerts there."
          />
        }
      />
      <BottomBar>
        <Button
          label="Add a place"
          icon={Plus}
          onPress={() => runAsMember(() => navigation.navigate('FollowPlace'))}
        />
      </BottomBar>
    </>
  );
}
