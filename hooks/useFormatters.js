import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters} from '../utils/createFormatters';
import {useUnits} from './useUnits';

export const useFormatters = () => {
    const {t, i18n} = useTranslation();
    const units = useUnits();
    const {language} = i18n;
    return useMemo(() => createFormatters({t, language, units}), [t, language, units]);
};
