// An image at a path on the API, on a placeholder fill while it loads.

import { Image, type ImageProps } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useTheme } from '../../context/ThemeContext';

interface ApiImageProps extends Omit<ImageProps, 'source'> {
  path: string;
}

export function ApiImage({ path, style, ...imageProps }: ApiImageProps) {
  const { apiBaseUrl } = useDeviceServices();
  const { colors } = useTheme();

  // The key keeps a recycled list row from showing the previous row's image.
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
