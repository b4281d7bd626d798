import {formatCoordinates} from './geography';

export const getDumpTitle = dump => dump.placeName ?? formatCoordinates(dump);
