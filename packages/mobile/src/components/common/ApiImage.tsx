// An Image loaded from `path` on the API, with a placeholder background.

import { Image, type ImageProps } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';

interface ApiImageProps extends Omit<ImageProps, 'source'> {
  path: string;
}

export function ApiImage({ path, style, ...imageProps }: ApiImageProps) {
  const { apiBaseUrl } = useDeviceServices();
  const { colors } = useTheme();

  // `key` remounts the Image, so that a recycled row does not show its previous image.
  return (
    <Image
      key={path}
      accessibilityIgnoresInvertColors
      source={{ uri: apiBaseUrl + path }}
      style={[{ backgroundColor: colors.fill }, style]}
      {...imageProps}
    />
  );
}
