// The contract between the app and the server. Everything here runs on Hermes.

export * from './limits';
export * from './rules/categories';
export * from './rules/distance';
export * from './rules/feedSearch';
export * from './rules/postTimes';
export * from './rules/tabWindow';
export * from './rules/text';
export * from './rules/trust';
export * from './schemas/accounts';
export * from './schemas/city';
export * from './schemas/errors';
export * from './schemas/events';
export * from './schemas/feed';
export * from './schemas/fields';
export * from './schemas/follows';
export * from './schemas/moderation';
export * from './schemas/notifications';
export * from './schemas/photos';
export * from './schemas/places';
export * from './schemas/position';
export * from './schemas/postKinds';
export * from './schemas/posts';
export * from './schemas/pulse';
export * from './schemas/updates';
