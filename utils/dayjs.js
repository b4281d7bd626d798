import dayjs from 'dayjs';
import 'dayjs/locale/cs';
import 'dayjs/locale/de';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/pl';
import 'dayjs/locale/ro';
import 'dayjs/locale/ru';
import 'dayjs/locale/sk';
import 'dayjs/locale/uk';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

/** The app's English is British, whereas dayjs's 'en' locale is American. */
export const localizeDate = (date, language) =>
    dayjs(date).locale(language === 'en' ? 'en-gb' : language);

/** Counts whole units between calendar days: at 01:00, 23:00 yesterday is 1 day old. */
export const measureAge = (date, unit) =>
    dayjs().startOf('day').diff(dayjs(date).startOf('day'), unit);
