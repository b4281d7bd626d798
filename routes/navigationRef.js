import {createNavigationContainerRef} from '@react-navigation/native';

/** Gives code outside the component tree, such as a test, access to the navigation. */
export const navigationRef = createNavigationContainerRef();
