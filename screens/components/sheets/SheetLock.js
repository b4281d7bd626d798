import {createContext, useCallback, useContext, useEffect, useId, useState} from 'react';

const SheetLockContext = createContext(null);

// iOS refuses to present a Modal while another is open or closing, so sheets share one lock.
export const SheetLockProvider = ({children}) => {
    const holderState = useState(null);
    return <SheetLockContext value={holderState}>{children}</SheetLockContext>;
};

/** Acquires the lock once isRequested and it is free, and holds it until releaseLock or unmount. */
export const useSheetLock = isRequested => {
    const id = useId();
    const [holderId, setHolderId] = useContext(SheetLockContext);

    const releaseLock = useCallback(
        () => setHolderId(currentId => (currentId === id ? null : currentId)),
        [id, setHolderId]
    );

    useEffect(() => {
        if (isRequested && holderId === null) {
            setHolderId(currentId => currentId ?? id);
        }
    }, [holderId, id, isRequested, setHolderId]);
    useEffect(() => releaseLock, [releaseLock]);

    return {hasLock: holderId === id, releaseLock};
};
