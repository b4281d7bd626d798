/**
 * @typedef {object} QueuedAction
 * @property {string} localId The server's idempotency key.
 * @property {number} sequenceNumber The order of submission, independent of the device's clock.
 * @property {'create' | 'update' | 'clean'} kind
 * @property {?string} ownerId The account that submitted it, or null if signed out.
 * @property {object} payload The fields of POST /actions that the form supplies.
 * @property {{fileName: string, takenAt: string, storageKey: ?string}[]} photos
 * @property {{lat: number, lng: number, placeName: ?string}} location The dump's location.
 * @property {'pending' | 'sending' | 'failed' | 'sent'} state
 * @property {number} attempts
 * @property {?string} lastError An ApiError code, or 'photo_missing'.
 * @property {?number} nextAttemptAt Epoch milliseconds. A failed action without it needs Retry.
 * @property {string} createdAt
 * @property {?import('../api/schema').ActionResult} result Set when state is 'sent'.
 */

/**
 * @typedef {object} ActionDraft
 * @property {QueuedAction['kind']} kind
 * @property {QueuedAction['ownerId']} ownerId
 * @property {QueuedAction['payload']} payload For a create, without lat, lng and placeName.
 * @property {QueuedAction['location']} location
 * @property {{uri: string, takenAt: string}[]} photos
 */

export {};
