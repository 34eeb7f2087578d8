// Uploads the draft's photos. An upload is a query, because repeating it is safe:
// it renews the signed URL, and re-creates a photo that the server has dropped.

import { MINUTE_MS, type PhotoUploadResponse } from '@hereabouts/shared';
import {
  queryOptions,
  skipToken,
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { PHOTO_REJECT_MESSAGES } from '../../config/photoRejectReasons';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useSession } from '../../context/SessionContext';
import { describeError } from '../../helpers/errors/describeError';
import {
  getUploadId,
  type DraftPhoto,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { uploadPhoto } from '../../services/api/photos';
import { QUERY_KEYS } from '../../services/api/queryKeys';

// Below the 15 minutes for which a signed URL is valid.
const UPLOAD_STALE_TIME_MS = 14 * MINUTE_MS;

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; progress: number }
  | { status: 'passed'; url: string; renewUrl: () => void }
  | { status: 'rejected'; message: string }
  | { status: 'failed'; message: string; retryUpload: () => void };

export type PhotoUpload = UploadState & { uri: string };

function toUploadState(
  query: UseQueryResult<PhotoUploadResponse> | undefined,
  progress = 0
): UploadState {
  if (query?.data?.check_status === 'passed')
    return {
      status: 'passed',
      url: query.data.url,
      renewUrl() {
        if (Date.now() - query.dataUpdatedAt > UPLOAD_STALE_TIME_MS)
          void query.refetch({ cancelRefetch: false });
      },
    };
  if (query?.data)
    return {
      status: 'rejected',
      message: PHOTO_REJECT_MESSAGES[query.data.reject_reason],
    };
  if (query?.isFetching) return { status: 'uploading', progress };
  if (query?.error)
    return {
      status: 'failed',
      message: describeError(query.error),
      retryUpload: () => void query.refetch(),
    };
  return { status: 'idle' };
}

export function usePhotoUploads({ photos, values: { category } }: PostDraft) {
  const photoService = useDeviceServices().photos;
  const queryClient = useQueryClient();
  const { user } = useSession();
  const [progressByUri, setProgressByUri] = useState<Record<string, number>>(
    {}
  );

  function getUploadOptions(photo: DraftPhoto) {
    const { uri } = photo;
    const id = getUploadId(photo, category);
    const onProgress = (progress: number) =>
      setProgressByUri(current => ({ ...current, [uri]: progress }));

    return queryOptions({
      queryKey: [QUERY_KEYS.photoUpload, id],
      // The category decides whether faces are blurred, so uploads wait for it.
      queryFn: category
        ? ({ signal }) =>
            uploadPhoto(photoService, { id, category, uri, signal, onProgress })
        : skipToken,
      enabled: user !== null,
      staleTime: UPLOAD_STALE_TIME_MS,
      networkMode: 'always',
      refetchOnReconnect: true,
    });
  }

  const queries = useQueries({ queries: photos.map(getUploadOptions) });
  const uploads = photos.map<PhotoUpload>(({ uri }, index) => ({
    uri,
    ...toUploadState(queries[index], progressByUri[uri]),
  }));

  /** Awaits running uploads and repeats failed ones. True if all passed. */
  async function finishUploads(draftPhotos: DraftPhoto[]): Promise<boolean> {
    const responses = await Promise.all(
      draftPhotos.map(photo => queryClient.query(getUploadOptions(photo)))
    );
    return responses.every(response => response.check_status === 'passed');
  }

  return { uploads, finishUploads };
}
