export {isUnsent} from './actionStore';
export {getSyncState} from './getSyncState';
export {loadQueue} from './loadQueue';
