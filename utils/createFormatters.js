import {localizeDate, measureAge} from './dayjs';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const AGE_UNITS = ['year', 'month', 'week', 'day'];

const roundLongDistance = value => (value < 10 ? Math.round(value * 10) / 10 : Math.round(value));

/** @param {{t: Function, language: string, units: 'metric' | 'imperial'}} options */
export const createFormatters = ({t, language, units}) => ({
    formatDate: date => localizeDate(date, language).format(t('format.date')),

    formatTime: date => localizeDate(date, language).format('LT'),

    formatRelativeDate: date => {
        const ageInDays = measureAge(date, 'day');
        if (ageInDays < 2) {
            return ageInDays === 1 ? t('format.yesterday') : t('format.today');
        }
        const unit = AGE_UNITS.find(candidate => measureAge(date, candidate) > 0);
        return t(`format.ago.${unit}`, {count: measureAge(date, unit)});
    },

    formatDistance: distanceM => {
        if (units === 'imperial') {
            const feet = Math.round(distanceM / METRES_PER_FOOT);
            return feet < 1000
                ? t('format.feet', {value: feet})
                : t('format.miles', {value: roundLongDistance(distanceM / METRES_PER_MILE)});
        }
        const metres = Math.round(distanceM);
        return metres < 1000
            ? t('format.metres', {value: metres})
            : t('format.kilometres', {value: roundLongDistance(distanceM / 1000)});
    },

    /** Translates an ApiError code. Server messages are technical and are never shown. */
    formatError: code => t([`errors.${code}`, 'errors.unexpected'])
});
