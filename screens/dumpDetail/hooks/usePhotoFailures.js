import {useCallback, useState} from 'react';

/** Tracks which photos failed to load. Photos keyed by retryCount load again on retryPhotos. */
export const usePhotoFailures = () => {
    const [hasFailedByIndex, setHasFailedByIndex] = useState({});
    const [retryCount, setRetryCount] = useState(0);

    const recordLoadResult = useCallback(
        ({index, hasFailed}) => setHasFailedByIndex(current => ({...current, [index]: hasFailed})),
        []
    );
    const retryPhotos = () => {
        setHasFailedByIndex({});
        setRetryCount(retryCount + 1);
    };

    return {hasFailedByIndex, retryCount, recordLoadResult, retryPhotos};
};
