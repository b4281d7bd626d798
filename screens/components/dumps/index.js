export {default as ActionSummary} from './ActionSummary';
export * from './DumpCard';
export * from './EventThumbnail';
export {default as HazardPill} from './HazardPill';
export {default as StatusPill} from './StatusPill';
export {default as UnsentActionSummary} from './UnsentActionSummary';
