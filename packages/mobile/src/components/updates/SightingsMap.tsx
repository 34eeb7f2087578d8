// A map with a lost pet's sightings, numbered by `seen_at`, and their list.

import {
  getDisplayPosition,
  SENSITIVE_AREA_RADIUS_M,
  type Post,
  type PostUpdate,
  type Sighting,
} from '@hereabouts/shared';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { joinParts } from '../../helpers/format/formatText';
import { formatAge, formatDateTime } from '../../helpers/format/formatTime';
import { getBoundingRegion } from '../../helpers/map/cameraRegions';
import { toLatLng } from '../../helpers/map/mapRegion';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ShadedCircle } from '../map/ShadedCircle';
import { ThemedMap } from '../map/ThemedMap';
import { CENTER_ANCHOR, ViewMarker } from '../map/ViewMarker';
import { PrivateUpdateDetails } from './PrivateUpdateDetails';

interface NumberedSighting extends PostUpdate {
  sighting: Sighting;
  /** 1 for the earliest `seen_at`. */
  number: number;
  isLatest: boolean;
}

/** Returns the complete sightings among `updates`, latest first. */
export function listSightings(updates: PostUpdate[]): NumberedSighting[] {
  return updates
    .flatMap(({ sighting, ...update }) =>
      sighting ? { ...update, sighting } : []
    )
    .sort((first, second) =>
      second.sighting.seen_at.localeCompare(first.sighting.seen_at)
    )
    .map((update, index, { length }) => ({
      ...update,
      number: length - index,
      isLatest: index === 0,
    }));
}

function SightingNumber({ number, isLatest }: NumberedSighting) {
  const { colors } = useTheme();

  return (
    <View
      collapsable={false}
      style={[
        styles.number,
        {
          backgroundColor: isLatest ? colors.primary : colors.unverified,
          borderColor: colors.surface,
        },
      ]}
    >
      <AppText variant="chip" color="onPrimary" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

function SightingCard({ update }: { update: NumberedSighting }) {
  const clock = useClock();
  const { author, sighting } = update;

  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <SightingNumber {...update} />
        <View style={styles.cardTitle}>
          <View style={styles.titleRow}>
            <AppText variant="label" style={styles.cardTitle}>
              Seen {formatAge(sighting.seen_at, clock)}
            </AppText>
            {update.isLatest && <Badge label="Latest" tone="primary" />}
          </View>
          <AppText variant="meta" color="secondaryText">
            {joinParts([
              formatDateTime(new Date(sighting.seen_at), clock),
              author && `@${author.handle}`,
            ])}
          </AppText>
        </View>
      </View>
      <AppText selectable>{update.text}</AppText>
      <PrivateUpdateDetails sighting={sighting} />
    </Card>
  );
}

interface SightingsMapProps {
  post: Post;
  sightings: NumberedSighting[];
}

export function SightingsMap({ post, sightings }: SightingsMapProps) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef(new Map<string, number>());
  const postPosition = getDisplayPosition(post);
  const positions = sightings.map(update => update.sighting);

  return (
    <>
      <View style={styles.map}>
        {/* `key` remounts the map, so that `initialRegion` includes a new sighting. */}
        <ThemedMap
          key={sightings.length}
          initialRegion={getBoundingRegion(
            positions,
            SENSITIVE_AREA_RADIUS_M / 2
          )}
        >
          <ShadedCircle
            center={postPosition}
            radiusM={SENSITIVE_AREA_RADIUS_M}
            tone="unverified"
          />
          {sightings.map(update => (
            <ViewMarker
              key={update.id}
              accessibilityLabel={`Sighting ${update.number}`}
              coordinate={toLatLng(update.sighting)}
              anchor={CENTER_ANCHOR}
              zIndex={update.number}
              onPress={() =>
                listRef.current?.scrollTo({
                  y: cardOffsetsRef.current.get(update.id),
                })
              }
            >
              <SightingNumber {...update} />
            </ViewMarker>
          ))}
        </ThemedMap>
      </View>
      <ScrollView
        ref={listRef}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        {sightings.map(update => (
          <View
            key={update.id}
            style={styles.listItem}
            onLayout={event =>
              cardOffsetsRef.current.set(update.id, event.nativeEvent.layout.y)
            }
          >
            <SightingCard update={update} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: '38%' },
  listItem: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: RADII.pill,
  },
  card: { gap: 2 },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  cardTitle: { flex: 1 },
});
