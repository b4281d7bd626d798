import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useApiClient} from '../../../api/client';
import {fetchDuplicates} from '../../../api/dumps';
import {QueryScope} from '../../../api/queryKeys';
import {useIsOnline} from '../../../hooks';
import {measureDistance} from '../../../utils/geography';

const DRAG_DEBOUNCE_MS = 700;
const GPS_JITTER_M = 3;

/** Follows the pin's position, without GPS jitter and the intermediate positions of a drag. */
const useStablePosition = pin => {
    const [position, setPosition] = useState(null);

    useEffect(() => {
        if (!pin || (position && measureDistance(position, pin) < GPS_JITTER_M)) {
            return undefined;
        }
        const delayMs = pin.source === 'drag' ? DRAG_DEBOUNCE_MS : 0;
        const timer = setTimeout(() => setPosition({lat: pin.lat, lng: pin.lng}), delayMs);
        return () => clearTimeout(timer);
    }, [pin, position]);

    return position;
};

/**
 * Lists the reported dumps within 30 m of the pin. Offline or after a failed check the list is
 * empty, and the server merges a duplicate when it receives the report.
 */
export const useDuplicates = pin => {
    const client = useApiClient();
    const isOnline = useIsOnline();
    const position = useStablePosition(pin);
    const {data = []} = useQuery({
        queryKey: [QueryScope.SEARCH, 'duplicates', position],
        queryFn: () => fetchDuplicates(client, position),
        enabled: isOnline && position !== null,
        placeholderData: keepPreviousData,
        gcTime: 0
    });
    return data;
};
