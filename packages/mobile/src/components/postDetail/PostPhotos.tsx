// PostDetail's photo pager. A press opens PhotoViewer.

import type { Photo } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiImage } from '../common/ApiImage';
import { Touchable } from '../common/Touchable';
import { PhotoPager } from './PhotoPager';

interface PostPhotosProps {
  photos: Photo[];
  height: number;
}

// Uses `contain` if `cover` would show less than this fraction of the photo.
const MIN_VISIBLE_FRACTION = 0.85;
const BACKDROP_BLUR_RADIUS = 12;

export function PostPhotos({ photos, height }: PostPhotosProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frameRatio = useWindowDimensions().width / height;

  function renderPhoto(photo: Photo, index: number) {
    const relativeRatio = photo.width / photo.height / frameRatio;
    const isLetterboxed =
      Math.min(relativeRatio, 1 / relativeRatio) < MIN_VISIBLE_FRACTION;

    return (
      <Touchable
        aria-label={`View photo ${index + 1} full screen`}
        onPress={() =>
          navigation.navigate('PhotoViewer', { photos, initialIndex: index })
        }
        style={[styles.photo, isLetterboxed && { paddingTop: insets.top }]}
      >
        {/* The placeholder while loading, and the backdrop in `contain` mode. */}
        <ApiImage
          path={photo.thumbnail_url}
          blurRadius={isLetterboxed ? BACKDROP_BLUR_RADIUS : 0}
          style={StyleSheet.absoluteFill}
        />
        <ApiImage
          testID="post-photo"
          path={photo.url}
          resizeMode={isLetterboxed ? 'contain' : 'cover'}
          style={styles.photo}
        />
      </Touchable>
    );
  }

  return (
    <PhotoPager photos={photos} height={height} renderPhoto={renderPhoto} />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: 'transparent' },
});
