// The first element of each react-query key. A query appends its parameters.

export const QUERY_KEYS = {
  user: 'user',
  about: 'about',
  feed: 'feed',
  savedPlace: 'saved-place',
  map: 'map',
  post: 'post',
  postPreview: 'post-preview',
  ownPosts: 'own-posts',
  ownAnswers: 'own-answers',
  places: 'places',
  geocode: 'geocode',
  questions: 'questions',
  thread: 'thread',
  city: 'city',
  follows: 'follows',
  blocks: 'blocks',
  notifications: 'notifications',
  moderationQueue: 'moderation-queue',
  unconfirmedWrite: 'unconfirmed-write',
} as const;
