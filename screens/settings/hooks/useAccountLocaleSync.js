import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsOnline, useIsScreenActive} from '../../../hooks';
import {selectUser} from '../../../reducers';
import {useSaveAccount} from './useSaveAccount';

/** Makes the account's locale, which selects the language of its mail, follow the app's. */
export const useAccountLocaleSync = () => {
    const {language} = useTranslation().i18n;
    const accountLocale = useSelector(selectUser)?.locale;
    const isOnline = useIsOnline();
    const isScreenActive = useIsScreenActive();
    const {mutate} = useMutation({mutationFn: useSaveAccount()});

    // isScreenActive is a dependency so that a failed request is repeated on the next visit.
    useEffect(() => {
        if (isOnline && accountLocale && accountLocale !== language) {
            mutate({locale: language});
        }
    }, [accountLocale, isOnline, isScreenActive, language, mutate]);
};
