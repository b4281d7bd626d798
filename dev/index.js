/** The browser preview's entry point. */

import {AppRegistry} from 'react-native';
import App from '../App';
import {loadPreviewServices} from './browser/loadPreviewServices';
import {loadSimulator} from './browser/loadSimulator';
import {renderWorkbench} from './preview/renderWorkbench';

const MIN_WORKBENCH_WIDTH = 760;

const renderApp = async (simulator, rootElement) => {
    const services = await loadPreviewServices(simulator);
    // The workbench and the Playwright tests control the app through this object.
    window.preview = {simulator, services};
    simulator.subscribe(['hasMap'], () => window.location.reload());
    AppRegistry.registerComponent('Greenpin', () => App);
    AppRegistry.runApplication('Greenpin', {rootTag: rootElement, initialProps: {services}});
};

// The workbench loads this page again in a phone-sized frame, where it renders the app.
const renderPage = window.innerWidth >= MIN_WORKBENCH_WIDTH ? renderWorkbench : renderApp;
renderPage(loadSimulator(), document.getElementById('root'));
