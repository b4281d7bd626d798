export {default as ChoiceSheet} from './ChoiceSheet';
export {default as ConfirmSheet} from './ConfirmSheet';
export {default as DiscardSheet} from './DiscardSheet';
export {default as Sheet} from './Sheet';
export * from './SheetLock';
export * from './useModalNavigation';
