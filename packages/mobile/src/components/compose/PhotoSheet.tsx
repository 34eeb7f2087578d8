// A Sheet that previews a DraftPhoto with Keep and Remove buttons. Keep sets
// `isReviewed` on a blurred photo, so it is disabled until the image has
// loaded.

import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { DraftPhoto } from '../../helpers/compose/postDraft';
import type { PhotoActions } from '../../hooks/compose/useDraftPhotos';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DraftImage } from './DraftImage';

interface PhotoSheetProps {
  photo: DraftPhoto;
  isBlurred: boolean;
  actions: PhotoActions;
  keepLabel: string;
  onKeep?: () => void;
  onClose: () => void;
}

const IMAGE_HEIGHT_RATIO = 0.42;

export function PhotoSheet({
  photo,
  isBlurred,
  actions,
  keepLabel,
  onKeep,
  onClose,
}: PhotoSheetProps) {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  const [loadedUploadId, setLoadedUploadId] = useState<string | null>(null);
  const isReviewable = isBlurred && photo.upload.status === 'passed';

  return (
    <Sheet
      title={isReviewable ? 'What others will see' : 'Your photo'}
      message={
        isReviewable
          ? 'Check that every face is blurred and the rest is still clear.'
          : undefined
      }
      onClose={onClose}
    >
      <DraftImage
        photo={photo}
        isBlurred={isBlurred}
        onBlurredLoad={() => setLoadedUploadId(photo.uploadId)}
        onBlurredError={actions.reportLoadError}
        resizeMode="contain"
        style={[styles.image, { height, backgroundColor: colors.fill }]}
      />
      <Button
        label={keepLabel}
        isLoading={isReviewable && loadedUploadId !== photo.uploadId}
        onPress={() => {
          if (isReviewable) actions.markReviewed(photo);
          onKeep?.();
        }}
      />
      <Button
        label="Remove photo"
        variant="caution"
        onPress={() => {
          onClose();
          actions.removePhoto(photo);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', marginBottom: SPACING.sm, borderRadius: RADII.card },
});
