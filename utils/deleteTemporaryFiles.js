/** Never rejects: the system clears whatever is left in the cache directory. */
export const deleteTemporaryFiles = (files, uris) =>
    Promise.allSettled(uris.map(uri => files.deleteTemporaryFile(uri)));
