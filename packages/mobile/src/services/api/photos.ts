// The API call that uploads a photo.

import type {
  PhotoUploadFields,
  PhotoUploadResponse,
} from '@hereabouts/shared';
import { apiClient } from './apiClient';
import type { PhotoService } from '../deviceServices';

// Covers the transfer on a weak connection and the server's checks.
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

  // postForm sets the multipart type. Android refuses FormData with any other.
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
