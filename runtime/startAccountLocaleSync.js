import {focusManager, onlineManager} from '@tanstack/react-query';
import {updateAccount} from '../api/account';
import {selectUser} from '../reducers';
import {subscribeToSelector} from './subscribeToSelector';

const selectAccountLocale = state => selectUser(state)?.locale;

/** Makes the account's locale, which selects the language of its mail, follow the app's. */
export const startAccountLocaleSync = ({store, client, session, i18n, addCleanup}) => {
    const syncLocale = () => {
        const accountLocale = selectAccountLocale(store.getState());
        if (accountLocale && accountLocale !== i18n.language) {
            // After a failure, the next reconnect, return to the foreground or launch tries again.
            updateAccount(client, {locale: i18n.language})
                .then(session.saveUser)
                .catch(() => {});
        }
    };

    i18n.on('languageChanged', syncLocale);
    addCleanup(subscribeToSelector(store, selectAccountLocale, syncLocale));
    addCleanup(onlineManager.subscribe(syncLocale));
    addCleanup(focusManager.subscribe(syncLocale));
    syncLocale();
};
