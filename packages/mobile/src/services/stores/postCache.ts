// Re-exports invalidatePostLists for the moderation queue.

export { invalidatePostLists } from './postQueries';
