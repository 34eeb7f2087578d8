// A draft's photo: the server's processed copy once it has passed, else the file.

import { Image, type ImageProps } from 'react-native';
import type { PhotoUpload } from '../../hooks/compose/usePhotoUploads';
import { ApiImage } from '../common/ApiImage';

interface UploadImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  upload: PhotoUpload;
}

export function UploadImage({ upload, ...imageProps }: UploadImageProps) {
  return upload.status === 'passed' ? (
    <ApiImage
      testID="processed-photo"
      path={upload.url}
      resizeMethod="resize"
      onError={upload.renewUrl}
      {...imageProps}
    />
  ) : (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri: upload.uri }}
      {...imageProps}
    />
  );
}
