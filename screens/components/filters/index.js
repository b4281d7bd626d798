export {default as ActiveFilters} from './ActiveFilters';
export {default as AreaField} from './AreaField';
export {default as FilterSheet} from './FilterSheet';
export {default as StatusFilter} from './StatusFilter';
