// Makes the creation of a post, update, question or answer idempotent, by the id
// that the client chose.

import type { Author } from '@hereabouts/shared';
import { createIdConflictError } from './errors/ApiError';

interface ContentCreation<Content> {
  id: string;
  authorId: string;
  findContent: () => Promise<Content | null | undefined>;
  /** Must succeed without a change if a concurrent request has inserted `id`. */
  createContent: () => Promise<void>;
}

/** Rejects with `id_conflict` if `id` belongs to another user's content. */
export async function findOrCreateContent<Content extends { author: Author }>({
  id,
  authorId,
  findContent,
  createContent,
}: ContentCreation<Content>): Promise<Content> {
  let content = await findContent();
  if (!content) {
    await createContent();
    content = await findContent();
  }
  if (content?.author.id !== authorId) throw createIdConflictError(id);
  return content;
}
