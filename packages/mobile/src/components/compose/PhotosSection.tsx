// The draft's photos, each with its own error.

import { MAX_PHOTOS_PER_POST } from '@hereabouts/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoPicker } from '../../hooks/compose/usePhotoPicker';
import type { PhotoUpload } from '../../hooks/compose/usePhotoUploads';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { AddPhotoTile } from './AddPhotoTile';
import { ErrorAnchor } from './ErrorAnchor';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';

interface PhotosSectionProps {
  uploads: PhotoUpload[];
  picker: PhotoPicker;
  areFacesBlurred: boolean;
}

export function PhotosSection({
  uploads,
  picker,
  areFacesBlurred,
}: PhotosSectionProps) {
  const [selectedUri, setSelectedUri] = useState<string | null>(null);
  const selectedUpload = uploads.find(upload => upload.uri === selectedUri);

  function renderError(upload: PhotoUpload, index: number) {
    if (upload.status !== 'failed' && upload.status !== 'rejected') return null;
    const action =
      upload.status === 'failed'
        ? { label: 'Retry', onPress: upload.retryUpload }
        : { label: 'Remove', onPress: () => picker.removePhoto(upload.uri) };
    return (
      <ErrorAnchor key={upload.uri}>
        <Notice
          icon={CircleAlert}
          tone="disputed"
          message={`Photo ${index + 1}: ${upload.message}`}
          action={action}
        />
      </ErrorAnchor>
    );
  }

  return (
    <Section
      title="Photos"
      footnote={
        uploads.length > 0 ? 'Tap a photo to check or remove it.' : undefined
      }
    >
      <View style={styles.tiles}>
        {uploads.map((upload, index) => (
          <PhotoTile
            key={upload.uri}
            label={`Photo ${index + 1}`}
            upload={upload}
            onPress={() => setSelectedUri(upload.uri)}
            style={styles.tile}
          />
        ))}
        {uploads.length < MAX_PHOTOS_PER_POST && (
          <AddPhotoTile picker={picker} style={styles.tile} />
        )}
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          Hidden location data is removed from your photos
          {areFacesBlurred ? ', and faces are blurred.' : '.'}
        </AppText>
      </View>
      {uploads.map(renderError)}
      {selectedUpload && (
        <PhotoSheet
          upload={selectedUpload}
          onRemove={() => picker.removePhoto(selectedUpload.uri)}
          onClose={() => setSelectedUri(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // Four tiles and their gaps fit one line of the narrowest phone.
  tile: {
    width: '22.8%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  note: { flexBasis: 160, flexGrow: 1, paddingHorizontal: SPACING.xs },
});
