export const SESSION_KEY = 'session'
/** Followed by an account's id. */
export const EDITS_KEY_PREFIX = 'edits:'
/** Followed by the first word of a query's key. */
export const CACHE_KEY_PREFIX = 'cache:'
export const COLLECTION_CACHE_KEY = `${CACHE_KEY_PREFIX}owned-items`
