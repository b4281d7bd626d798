export class PermissionDeniedError extends Error {
    name = 'PermissionDeniedError';
}
