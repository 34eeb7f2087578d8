// Photo storage in a new temporary directory.

import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDirectoryPhotoStorage,
  type PhotoStorage,
} from '@hereabouts/server/services/photos/photoStorage';

export async function createTemporaryPhotoStorage(): Promise<
  PhotoStorage & { directory: string }
> {
  const directory = await mkdtemp(join(tmpdir(), 'hereabouts-photos-'));
  return { ...createDirectoryPhotoStorage(directory), directory };
}
