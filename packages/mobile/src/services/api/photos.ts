// The API call that uploads a photo.

import type {
  PhotoUploadFields,
  PhotoUploadResponse,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';
import type { PhotoService } from '../deviceServices';

// Includes the transfer on a slow connection and the server's photo checks.
const UPLOAD_TIMEOUT_MS = 90_000;

interface UploadOptions extends Required<PhotoUploadFields> {
  uri: string;
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export async function uploadPhoto(
  photoService: PhotoService,
  { id, category, uri, signal, onProgress }: UploadOptions
): Promise<PhotoUploadResponse> {
  const formData = new FormData();
  formData.append('id', id);
  formData.append('category', category);
  await photoService.appendPhotoPart(formData, uri);

  // postForm sets multipart/form-data. Android rejects FormData with another type.
  const response = await apiClient.postForm<PhotoUploadResponse>(
    '/photos',
    formData,
    {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    }
  );
  return response.data;
}
