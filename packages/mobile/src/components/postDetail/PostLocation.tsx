// PostDetail's map preview, time range and Directions row.

import {
  calculateTrustState,
  getDisplayPosition,
  isTrustState,
  SENSITIVE_AREA_RADIUS_M,
  type Post,
} from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { formatTimeRange } from '../../helpers/format/formatTime';
import { getRegionAround, toLatLng } from '../../helpers/map/mapRegion';
import { useClock } from '../../hooks/useClock';
import { RADII } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { PostPin } from '../map/PostPin';
import { ShadedCircle } from '../map/ShadedCircle';
import { ThemedMap } from '../map/ThemedMap';
import { ViewMarker } from '../map/ViewMarker';

const PIN_VIEW_RADIUS_M = 250;
const AREA_VIEW_RADIUS_M = SENSITIVE_AREA_RADIUS_M * 1.2;

export function PostLocation({ post }: { post: Post }) {
  const navigation = useNavigation();
  const { openDirections } = useDeviceServices();
  const { showError } = useFeedback();
  const clock = useClock();
  const position = getDisplayPosition(post);
  const state = calculateTrustState(post);

  const map = (
    <View aria-hidden style={styles.map}>
      <ThemedMap
        initialRegion={getRegionAround(
          position,
          post.is_sensitive ? AREA_VIEW_RADIUS_M : PIN_VIEW_RADIUS_M
        )}
        scrollEnabled={false}
        zoomEnabled={false}
      >
        {post.is_sensitive ? (
          <ShadedCircle
            center={position}
            radiusM={SENSITIVE_AREA_RADIUS_M}
            tone={state}
          />
        ) : (
          <ViewMarker
            key={state}
            testID="post-location-pin"
            coordinate={toLatLng(position)}
          >
            <PostPin category={post.category} state={state} />
          </ViewMarker>
        )}
      </ThemedMap>
    </View>
  );

  return (
    <RowGroup>
      {/* The Map tab shows live posts only. */}
      {isTrustState(post.state) ? (
        <Touchable
          aria-label="Show on the map"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Map', params: { postId: post.id } },
              { pop: true }
            )
          }
        >
          {map}
        </Touchable>
      ) : (
        map
      )}
      <Row
        title={formatTimeRange(
          new Date(post.starts_at),
          new Date(post.ends_at),
          clock
        )}
        leading={<Icon icon={Clock} color="secondaryText" />}
      />
      {post.is_sensitive ? (
        <Row
          title="The exact spot is private"
          titleColor="secondaryText"
          leading={<Icon icon={Lock} color="secondaryText" />}
        />
      ) : (
        <Row
          title="Directions"
          titleColor="primary"
          leading={<Icon icon={Route} color="primary" />}
          trailing={<Icon icon={ChevronRight} color="secondaryText" />}
          onPress={() => void openDirections(position).catch(showError)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 140,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    pointerEvents: 'none',
  },
});
