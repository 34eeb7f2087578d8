// The PhotoChecker interface, which converts an upload to sanitized JPEGs.

import type { PhotoRejectReason } from '@hereabouts/shared';

export interface UploadedFile {
  bytes: Uint8Array;
  fileName: string;
}

/** Upright sRGB JPEGs without metadata. */
export interface ProcessedPhoto {
  status: 'processed';
  image: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
  /** From 0 to 1. uploadPhoto applies the thresholds. */
  explicitScore: number;
}

export interface RejectedPhoto {
  status: 'rejected';
  reason: PhotoRejectReason;
}

export type PhotoCheckResult = ProcessedPhoto | RejectedPhoto;

export interface PhotoChecker {
  /** Rejects when a check cannot run, so that the photo never passes. */
  checkPhoto(
    file: UploadedFile,
    options: { shouldBlurFaces: boolean }
  ): Promise<PhotoCheckResult>;
  close(): Promise<void>;
}
