// The full-screen viewer of a post's photos.

import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { RoundButton } from '../../components/common/RoundButton';
import { PhotoPager } from '../../components/postDetail/PhotoPager';
import { ZoomablePhoto } from '../../components/postDetail/ZoomablePhoto';
import { useTheme } from '../../context/ThemeContext';
import type { StackScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>) {
  const { colors } = useTheme();
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View style={[styles.screen, { backgroundColor: colors.black }]}>
      <StatusBar barStyle="light-content" />
      <PhotoPager
        {...route.params}
        height={height}
        bottomInset={insets.bottom}
        isScrollEnabled={!isZoomed}
        renderPhoto={photo => (
          <ZoomablePhoto
            photo={photo}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View style={[styles.closeButton, { top: insets.top + 6 }]}>
        <RoundButton
          icon={X}
          accessibilityLabel="Close photo"
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { position: 'absolute', left: SPACING.lg },
});
