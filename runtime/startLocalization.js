import {focusManager} from '@tanstack/react-query';
import {createI18n} from '../i18n';
import {selectSettings} from '../reducers';
import {matchLanguage} from '../utils/languages';
import {subscribeToSelector} from './subscribeToSelector';

/** Returns an i18next instance that follows the language setting, or else the system. */
export const startLocalization = ({services, store, addCleanup}) => {
    const resolveLanguage = () =>
        selectSettings(store.getState()).language ??
        matchLanguage(services.device.getLanguageTags());
    const i18n = createI18n(resolveLanguage());

    const applyLanguage = () => {
        const language = resolveLanguage();
        if (language !== i18n.language) {
            i18n.changeLanguage(language);
        }
    };
    addCleanup(subscribeToSelector(store, selectSettings, applyLanguage));
    // The system language can change while the app is in the background.
    addCleanup(focusManager.subscribe(applyLanguage));
    return i18n;
};
