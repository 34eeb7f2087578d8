// A large view of a draft's photo, in which the author can check or remove it.

import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PhotoUpload } from '../../hooks/compose/usePhotoUploads';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { UploadImage } from './UploadImage';

interface PhotoSheetProps {
  upload: PhotoUpload;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoSheet({ upload, onRemove, onClose }: PhotoSheetProps) {
  const { colors } = useTheme();

  return (
    <Sheet
      title={upload.status === 'passed' ? 'What others will see' : 'Your photo'}
      onClose={onClose}
    >
      <UploadImage
        upload={upload}
        resizeMode="contain"
        style={[styles.image, { backgroundColor: colors.fill }]}
      />
      <Button label="Remove photo" variant="caution" onPress={onRemove} />
      <Button label="Keep photo" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 1,
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
  },
});
