// Compose's photo tiles, with an error notice per failed or rejected upload.

import { MAX_PHOTOS_PER_POST } from '@hereabouts/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  isAlwaysSensitive,
  type DraftPhoto,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import type { PhotoActions } from '../../hooks/compose/useDraftPhotos';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { AddPhotoTile } from './AddPhotoTile';
import { DraftImage } from './DraftImage';
import { ErrorAnchor } from './ErrorAnchor';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';

interface PhotosSectionProps {
  draft: PostDraft;
  actions: PhotoActions;
}

export function PhotosSection({
  draft: { photos, values },
  actions,
}: PhotosSectionProps) {
  const [selectedUri, setSelectedUri] = useState<string | null>(null);
  const selectedPhoto = photos.find(photo => photo.uri === selectedUri);
  const isBlurred = isAlwaysSensitive(values.category);
  const closeSheet = () => setSelectedUri(null);

  function renderError(photo: DraftPhoto, index: number) {
    const { upload } = photo;
    if (upload.status !== 'failed' && upload.status !== 'rejected') return null;
    const action =
      upload.status === 'failed'
        ? { label: 'Retry', onPress: actions.retryUploads }
        : { label: 'Remove', onPress: () => actions.removePhoto(photo) };
    return (
      <ErrorAnchor key={photo.uri}>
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
        photos.length > 0 ? 'Tap a photo to check or remove it.' : undefined
      }
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.uri}
            label={`Photo ${index + 1}`}
            upload={photo.upload}
            onPress={() => setSelectedUri(photo.uri)}
            style={styles.tile}
          >
            <DraftImage
              photo={photo}
              isBlurred={isBlurred}
              onBlurredError={actions.reportLoadError}
              style={StyleSheet.absoluteFill}
            />
          </PhotoTile>
        ))}
        {photos.length < MAX_PHOTOS_PER_POST && (
          <AddPhotoTile actions={actions} style={styles.tile} />
        )}
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          Hidden location data is removed from your photos
          {isBlurred ? ', and faces are blurred.' : '.'}
        </AppText>
      </View>
      {photos.map(renderError)}
      {selectedPhoto && (
        <PhotoSheet
          photo={selectedPhoto}
          isBlurred={isBlurred}
          actions={actions}
          keepLabel="Keep photo"
          onKeep={closeSheet}
          onClose={closeSheet}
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
  // Four tiles and their gaps fit one row of a 320 pt window.
  tile: {
    width: '22.8%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  note: { flexBasis: 160, flexGrow: 1, paddingHorizontal: SPACING.xs },
});
