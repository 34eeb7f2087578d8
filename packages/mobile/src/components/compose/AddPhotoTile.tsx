// The tile that adds photos from the camera or the library.

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PhotoActions } from '../../hooks/compose/useDraftPhotos';
import { Icon } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';
import { Touchable } from '../common/Touchable';

interface AddPhotoTileProps {
  actions: Pick<PhotoActions, 'isImporting' | 'pickPhotos'>;
  style: StyleProp<ViewStyle>;
}

export function AddPhotoTile({ actions, style }: AddPhotoTileProps) {
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Add photo"
        aria-busy={actions.isImporting}
        disabled={actions.isImporting}
        onPress={() => setIsMenuOpen(true)}
        style={[style, styles.tile, { borderColor: colors.primary }]}
      >
        {actions.isImporting ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon icon={Camera} size={22} color="primary" />
        )}
      </Touchable>
      {isMenuOpen && (
        <OptionSheet
          title="Add a photo"
          options={[
            {
              label: 'Take a photo',
              icon: Camera,
              onPress: () => actions.pickPhotos('camera'),
            },
            {
              label: 'Choose from library',
              icon: Images,
              onPress: () => actions.pickPhotos('library'),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
