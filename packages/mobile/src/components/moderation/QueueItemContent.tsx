// All that a queue item's author wrote and attached, without truncation.

import { listPostFacts, type ModerationItem } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { RADII, SPACING } from '../../theme/metrics';
import { ApiImage } from '../common/ApiImage';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function QueueItemContent({ item }: { item: ModerationItem }) {
  const { target_type, kind, title, text, photos } = item;
  const navigation = useNavigation();
  const clock = useClock();
  const facts = kind
    ? listPostFacts(kind, date => formatDateTime(date, clock))
    : [];

  return (
    <View style={styles.content}>
      {target_type === 'answer' ? (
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
