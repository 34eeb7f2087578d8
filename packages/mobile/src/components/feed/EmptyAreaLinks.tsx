// The Follow and Invite rows under the feed's empty state.

import { calculateDistanceM } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useAreaName } from '../../hooks/area/usePlaces';
import { useFollows } from '../../hooks/follows/useFollows';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';

function createInvitationText(areaName: string | null): string {
  return `Join me on Hereabouts and help get ${areaName ?? 'our neighborhood'} started. It shows what’s happening nearby, from food trucks to lost pets, confirmed by people on the spot. Look for “Hereabouts” in your app store.`;
}

export function EmptyAreaLinks() {
  const navigation = useNavigation();
  const { shareText } = useDeviceServices();
  const { showError } = useFeedback();
  const { runAsMember } = useMemberAction();
  const { center, radiusKm } = useSearchArea();
  const areaName = useAreaName();
  const follows = useFollows().data ?? [];
  if (!center) return null;

  const followedPlace = follows
    .filter(follow => follow.target_type === 'place')
    .find(
      ({ place_lat: lat, place_lng: lng, place_radius_m }) =>
        calculateDistanceM(center, { lat, lng }) <= place_radius_m
    );
  const place = {
    position: center,
    name: areaName ?? '',
    radiusM: radiusKm * 1_000,
  };

  return (
    <View style={styles.container}>
      <RowGroup>
        {followedPlace ? (
          <LinkRow
            icon={Star}
            tone="verified"
            title={`You follow ${followedPlace.place_name}`}
            subtitle="See everything you follow"
            onPress={() => navigation.navigate('Following')}
          />
        ) : (
          <LinkRow
            icon={Star}
            title={`Follow ${areaName ?? 'this area'}`}
            subtitle="Hear when someone posts here"
            onPress={() =>
              runAsMember(() => navigation.navigate('FollowPlace', place))
            }
          />
        )}
        <LinkRow
          icon={UserPlus}
          title="Invite neighbors"
          subtitle="It takes three to verify a post"
          onPress={() =>
            void shareText(createInvitationText(areaName)).catch(showError)
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 10 },
});
