export {default as CachedDataNotice} from './CachedDataNotice';
export {default as EmptyState} from './EmptyState';
export {default as ErrorState} from './ErrorState';
export {default as Notice} from './Notice';
export {default as Pill} from './Pill';
export {default as RequestErrorNotice} from './RequestErrorNotice';
export {default as SignInCard} from './SignInCard';
export * from './Skeleton';
export {default as Toast} from './Toast';
