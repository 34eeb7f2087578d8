// A queue item's title, text, facts and photos, without truncation.

import { listPostFacts, type ModerationItem } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { ApiImage } from '../common/ApiImage';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

function listItemFacts(
  { kind, sighting, claim }: ModerationItem,
  formatTime: (date: Date) => string
) {
  if (kind) return listPostFacts(kind, formatTime);
  return [
    {
      label: 'Seen',
      value: sighting && formatTime(new Date(sighting.seen_at)),
    },
    {
      label: 'Where',
      value:
        sighting && `${sighting.lat.toFixed(5)}, ${sighting.lng.toFixed(5)}`,
    },
    { label: 'Contact', value: (sighting ?? claim)?.contact_text },
  ].filter(fact => fact.value);
}

export function QueueItemContent({ item }: { item: ModerationItem }) {
  const { target_type, title, text, sighting } = item;
  const photos = sighting?.photo ? [sighting.photo] : item.photos;
  const navigation = useNavigation();
  const clock = useClock();
  const facts = listItemFacts(item, date => formatDateTime(date, clock));

  return (
    <View style={styles.content}>
      {target_type === 'answer' || target_type === 'update' ? (
        <AppText variant="secondary" color="secondaryText">
          In reply to “{title}”
        </AppText>
      ) : (
        <AppText variant="cardTitle">{title}</AppText>
      )}
      {text !== '' && <AppText>{text}</AppText>}
      {facts.map(({ label, value }) => (
        <AppText key={label} variant="secondary" color="secondaryText">
          {label}: {value}
        </AppText>
      ))}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={`View photo ${index + 1} full screen`}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  photos,
                  initialIndex: index,
                })
              }
            >
              <ApiImage path={photo.thumbnail_url} style={styles.photo} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 3 },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  photo: { width: 76, height: 76, borderRadius: RADII.control },
});
