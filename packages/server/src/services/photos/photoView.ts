// Photo URLs. Those of a non-public photo are signed and expire, because <Image>
// sends no bearer header.

import { timingSafeEqual } from 'node:crypto';
import { MINUTE_MS, type Photo } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { PhotoSummary } from '../../db/tables';
import { calculateHmac } from '../auth/hashes';
import type { Dependencies } from '../dependencies';

export interface UrlSignature {
  expires?: string;
  signature?: string;
}

const SIGNED_URL_LIFETIME_MS = 15 * MINUTE_MS;

export const SIGHTING_PHOTO = sql<PhotoSummary | null>`(
  select json_build_object('id', id, 'width', width, 'height', height)
  from photos where photos.update_id = updates.id
)`.as('sighting_photo');

function toPhoto(
  { id, width, height }: PhotoSummary,
  queryString: string
): Photo {
  return {
    id,
    url: `/photos/${id}/image${queryString}`,
    thumbnail_url: `/photos/${id}/thumbnail${queryString}`,
    width,
    height,
  };
}

function signUrl(
  { config }: Dependencies,
  photoId: string,
  expires: string
): string {
  return calculateHmac(config.authSecret, 'photo', photoId, expires);
}

export function toPublicPhoto(row: PhotoSummary): Photo {
  return toPhoto(row, '');
}

export function toSignedPhoto(
  dependencies: Dependencies,
  row: PhotoSummary
): Photo {
  const expires = String(
    dependencies.clock.getNow().getTime() + SIGNED_URL_LIFETIME_MS
  );
  return toPhoto(
    row,
    `?expires=${expires}&signature=${signUrl(dependencies, row.id, expires)}`
  );
}

export function isSignatureValid(
  dependencies: Dependencies,
  photoId: string,
  { expires = '', signature = '' }: UrlSignature
): boolean {
  const expected = Buffer.from(signUrl(dependencies, photoId, expires));
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    Number(expires) > dependencies.clock.getNow().getTime()
  );
}
