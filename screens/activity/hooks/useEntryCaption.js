import {useFormatters} from '../../../hooks';
import {getDumpTitle} from '../../../utils/getDumpTitle';

/** Returns where and when an entry was made. location has lat, lng and placeName. */
export const useEntryCaption = (location, createdAt) =>
    `${getDumpTitle(location)} · ${useFormatters().formatTime(createdAt)}`;
