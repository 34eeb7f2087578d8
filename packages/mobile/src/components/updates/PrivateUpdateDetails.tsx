// The private fields of a sighting or claim: contact, photo and Directions.

import type { PostUpdate } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { RADII, SPACING } from '../../theme/metrics';
import { ApiImage } from '../common/ApiImage';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ContactLinks } from '../common/ContactLinks';
import { Touchable } from '../common/Touchable';

export function PrivateUpdateDetails({
  sighting,
  claim,
}: Pick<PostUpdate, 'sighting' | 'claim'>) {
  const navigation = useNavigation();
  const { openDirections } = useDeviceServices();
  const { showError } = useFeedback();
  const contactText = (sighting ?? claim)?.contact_text;
  const photo = sighting?.photo;

  return (
    <>
      {contactText ? (
        <AppText variant="secondary" color="secondaryText">
          Contact: <ContactLinks contactText={contactText} />
        </AppText>
      ) : null}
      {sighting && (
        <View style={styles.attachments}>
          {photo && (
            <Touchable
              aria-label="View the sighting’s photo"
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  photos: [photo],
                  initialIndex: 0,
                })
              }
            >
              <ApiImage path={photo.thumbnail_url} style={styles.photo} />
            </Touchable>
          )}
          <Button
            label="Directions"
            icon={Route}
            variant="secondary"
            size="small"
            onPress={() =>
              void openDirections({
                lat: sighting.lat,
                lng: sighting.lng,
              }).catch(showError)
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginTop: 6,
  },
  photo: { width: 72, height: 72, borderRadius: RADII.control },
});
