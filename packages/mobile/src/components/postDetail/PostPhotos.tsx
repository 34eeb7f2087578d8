// The photos on top of a post's detail. A tap opens them full screen.

import type { Photo } from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { ApiImage } from '../common/ApiImage';
import { Touchable } from '../common/Touchable';
import { PhotoPager } from './PhotoPager';

interface PostPhotosProps {
  photos: Photo[];
  height: number;
}

export function PostPhotos({ photos, height }: PostPhotosProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <View>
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
            <ApiImage path={photo.url} style={styles.photo} />
          </Touchable>
        )}
      />
      {/* Keeps the status bar readable on a bright photo. */}
      <View style={styles.shade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="shade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.black} stopOpacity={0.55} />
              <Stop offset={1} stopColor={colors.black} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#shade)" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  shade: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 110,
    pointerEvents: 'none',
  },
});
