// A photo's thumbnail, with the progress or the failure of its upload.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PhotoUpload } from '../../helpers/compose/postDraft';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PhotoTileProps {
  label: string;
  upload: PhotoUpload;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  /** The thumbnail image. */
  children: ReactNode;
}

function describeUpload(upload: PhotoUpload): string | null {
  switch (upload.status) {
    case 'uploading':
      return upload.progress < 1
        ? `${Math.floor(upload.progress * 100)}%`
        : 'Checking';
    case 'failed':
      return 'Not sent';
    case 'rejected':
      return 'Rejected';
    case 'pending':
    case 'passed':
      return null;
  }
}

export function PhotoTile({
  label,
  upload,
  onPress,
  style,
  children,
}: PhotoTileProps) {
  const { colors } = useTheme();
  const statusText = describeUpload(upload);

  return (
    <Touchable
      aria-label={statusText ? `${label}, ${statusText}` : label}
      accessibilityHint="Shows the photo and lets you remove it"
      onPress={onPress}
      style={style}
    >
      {children}
      {statusText !== null && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            { backgroundColor: colors.scrim },
          ]}
        >
          {upload.status === 'uploading' ? (
            <ActivityIndicator color={colors.white} />
          ) : (
            <Icon icon={CircleAlert} color="white" />
          )}
          <AppText variant="badge" color="white" isCompact adjustsFontSizeToFit>
            {statusText}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
