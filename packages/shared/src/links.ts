// The links that open a post: on the server as a page, and in an installed app.

export const APPLICATION_ID = 'app.hereabouts';

/** Precedes a path without its leading slash. The native projects declare it. */
export const APP_URL_PREFIX = 'hereabouts://';

export function getPostPath(postId: string): string {
  return `/p/${postId}`;
}
