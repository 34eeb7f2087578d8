// The photos on top of a post's detail. A tap opens them full screen.

import type { Photo } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ApiImage } from '../common/ApiImage';
import { Touchable } from '../common/Touchable';
import { PhotoPager } from './PhotoPager';

interface PostPhotosProps {
  photos: Photo[];
  height: number;
}

export function PostPhotos({ photos, height }: PostPhotosProps) {
  const navigation = useNavigation();

  return (
    <PhotoPager
      photos={photos}
      height={height}
      renderPhoto={(photo, index) => (
        <Touchable
          aria-label={`View photo ${index + 1} full screen`}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              photos,
              initialIndex: index,
            })
          }
          style={styles.photo}
        >
          {/* The thumbnail shows while the photo loads, and offline. */}
          <ApiImage path={photo.thumbnail_url} style={styles.photo} />
          <ApiImage
            path={photo.url}
            style={[StyleSheet.absoluteFill, styles.overlay]}
          />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  overlay: { backgroundColor: 'transparent' },
});
