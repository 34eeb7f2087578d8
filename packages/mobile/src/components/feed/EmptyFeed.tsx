// The feed's empty state for the current filters.

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import Star from 'lucide-react-native/icons/star';
import { POST_KINDS } from '../../config/postKinds';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import { WidenRadiusButton } from '../area/WidenRadiusButton';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { EmptyAreaLinks } from './EmptyAreaLinks';

const TAB_PHRASES = {
  now: 'right now',
  today: 'for today',
  tomorrow: 'for tomorrow',
};

export function EmptyFeed() {
  const navigation = useNavigation();
  const { radiusKm } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const { category, isFollowedOnly, tab } = useFeedFilters().filters;
  const openCompose = useOpenCompose();
  const radius = formatRadius(radiusKm * 1_000);

  if (isFollowedOnly) {
    return (
      <EmptyState
        icon={Star}
        title={`Nothing you follow within ${radius}`}
        message="Follow topics, places and people to see their posts here."
      >
        <Button
          label="Choose what to follow"
          size="small"
          onPress={() => navigation.navigate('Following')}
        />
        <WidenRadiusButton />
      </EmptyState>
    );
  }

  return (
    <>
      <EmptyState
        icon={category ? POST_KINDS[category].icon : Radar}
        title={`Nothing posted within ${radius} yet`}
        message={`No ${category ? POST_KINDS[category].pluralLabel : 'posts'} ${TAB_PHRASES[tab]}. Seen something? Be the first to tell your neighbors.`}
      >
        <Button label="Post" icon={Plus} size="small" onPress={openCompose} />
        <WidenRadiusButton />
      </EmptyState>
      {!category && <EmptyAreaLinks />}
    </>
  );
}
