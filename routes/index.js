export {default as AppNavigation} from './AppNavigation';
export {navigationRef} from './navigationRef';
