// The optional photo of the sighting form.

import { useMutation } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PhotoSource } from '../../services/deviceServices';
import type { SightingDraft } from '../../services/drafts/sightingDraft';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { AddPhotoTile } from '../compose/AddPhotoTile';

export function SightingPhotoField({
  control,
}: {
  control: Control<SightingDraft>;
}) {
  const photoService = useDeviceServices().photos;
  const { pickPhotoUris, showImportFailure } = usePhotoPicker();
  const {
    field: { value: photo, onChange },
  } = useController({ control, name: 'photo' });

  const { mutate: pickPhotos, isPending: isImporting } = useMutation({
    async mutationFn(source: PhotoSource) {
      const [pickedUri] = await pickPhotoUris(source, 1);
      if (pickedUri)
        onChange({
          id: createUuid(),
          uri: await photoService.importPhoto(pickedUri),
        });
    },
    onError: showImportFailure,
  });

  function removePhoto(uri: string) {
    onChange(null);
    void photoService.deletePhoto(uri);
  }

  return (
    <Section
      title="Photo (optional)"
      footnote="Hidden location data is removed, and faces are blurred."
    >
      <View style={styles.row}>
        {photo ? (
          <>
            <Image
              accessibilityIgnoresInvertColors
              source={{ uri: photo.uri }}
              style={styles.tile}
            />
            <Button
              label="Remove photo"
              variant="caution"
              size="small"
              onPress={() => removePhoto(photo.uri)}
            />
          </>
        ) : (
          <AddPhotoTile
            actions={{ isImporting, pickPhotos }}
            style={styles.tile}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 80, height: 80, borderRadius: RADII.control },
});
