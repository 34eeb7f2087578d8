// Renders a DraftPhoto: the server's blurred version if available, otherwise
// the local file.

import { Image, type ImageProps } from 'react-native';
import type { DraftPhoto } from '../../helpers/compose/postDraft';
import { ApiImage } from '../common/ApiImage';

interface DraftImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  photo: DraftPhoto;
  isBlurred: boolean;
  onBlurredLoad?: () => void;
  onBlurredError: (photo: DraftPhoto) => void;
}

export function DraftImage({
  photo,
  isBlurred,
  onBlurredLoad,
  onBlurredError,
  ...imageProps
}: DraftImageProps) {
  return isBlurred && photo.upload.status === 'passed' ? (
    <ApiImage
      testID="blurred-photo"
      path={photo.upload.url}
      resizeMethod="resize"
      onLoad={onBlurredLoad}
      onError={() => onBlurredError(photo)}
      {...imageProps}
    />
  ) : (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri: photo.uri }}
      {...imageProps}
    />
  );
}
