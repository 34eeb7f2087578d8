// Stores photo files in one directory, which server processes can share.

import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const PHOTO_VARIANTS = ['image', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export interface PhotoStorage {
  savePhoto(
    storageKey: string,
    files: Record<PhotoVariant, Uint8Array>
  ): Promise<void>;
  /** Resolves with undefined when the file does not exist. */
  readPhoto(
    storageKey: string,
    variant: PhotoVariant
  ): Promise<Buffer | undefined>;
  /** Succeeds if the files do not exist. */
  deletePhoto(storageKey: string): Promise<void>;
}

export function createDirectoryPhotoStorage(directory: string): PhotoStorage {
  const getPath = (storageKey: string, variant: PhotoVariant) =>
    join(directory, `${storageKey}.${variant}.jpg`);

  return {
    async savePhoto(storageKey, files) {
      await mkdir(directory, { recursive: true });
      await Promise.all(
        PHOTO_VARIANTS.map(variant =>
          writeFile(getPath(storageKey, variant), files[variant], {
            flush: true,
          })
        )
      );
    },
    async readPhoto(storageKey, variant) {
      try {
        return await readFile(getPath(storageKey, variant));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT')
          return undefined;
        throw error;
      }
    },
    async deletePhoto(storageKey) {
      await Promise.all(
        PHOTO_VARIANTS.map(variant =>
          rm(getPath(storageKey, variant), { force: true })
        )
      );
    },
  };
}
