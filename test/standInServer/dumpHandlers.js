import {WASTE_TYPES} from '../../utils/dumpAttributes';
import {measureDistance} from '../../utils/geography';
import {findTile} from '../../utils/tiles';
import {HttpError} from './HttpError';

const DUPLICATE_RADIUS_M = 30;

export const requireDump = (database, dumpId) => {
    const dump = database.dumps.find(({id}) => id === dumpId);
    if (!dump) {
        throw new HttpError(404, 'dump_not_found');
    }
    return dump;
};

const buildListItems = (dumps, {lat, lng}) =>
    dumps.map(dump => ({
        ...dump,
        events: undefined,
        distanceM: lat === undefined ? null : measureDistance({lat, lng}, dump)
    }));

const compareDistances = (first, second) => first.distanceM - second.distanceM;
const compareDates = (first, second) => second.createdAt.localeCompare(first.createdAt);

export const listDuplicates = (database, position) =>
    buildListItems(database.dumps, position)
        .filter(dump => dump.status === 'reported' && dump.distanceM <= DUPLICATE_RADIUS_M)
        .sort(compareDistances);

// bbox and the dates are ignored; tests assert them on the recorded request.
const filterDumps = (database, {status = 'all', country, types, sizes}) =>
    database.dumps.filter(
        dump =>
            ['all', dump.status].includes(status) &&
            (!country || dump.countryCode === country) &&
            (!types || dump.types.some(type => types.includes(type))) &&
            (!sizes || sizes.includes(dump.size))
    );

const countByKey = (dumps, keys, hasKey) =>
    Object.fromEntries(keys.map(key => [key, dumps.filter(dump => hasKey(dump, key)).length]));

const exportIds = ({database, query}) =>
    new TextEncoder().encode(
        filterDumps(database, query)
            .map(dump => dump.id)
            .join('\n')
    ).buffer;

/** Handlers by operationId. */
export const dumpHandlers = {
    get_tile: ({database, pathParameters}) => {
        const [z, x, y] = pathParameters.map(Number);
        const points = database.dumps
            .filter(dump => findTile(dump, z).x === x && findTile(dump, z).y === y)
            .map(({id, lat, lng, status}) => ({lat, lng, status, dumpCount: 1, dumpId: id}));
        return {points};
    },
    get_dump: ({database, pathParameters: [dumpId]}) => requireDump(database, dumpId),
    check_duplicates: ({database, query, paginateItems}) =>
        paginateItems(listDuplicates(database, query)),
    list_dumps: ({database, query, paginateItems}) =>
        paginateItems(
            buildListItems(filterDumps(database, query), query).sort(
                query.sort === 'distance' ? compareDistances : compareDates
            )
        ),
    get_dump_summary: ({database, query}) => {
        const dumps = filterDumps(database, query);
        return {
            totalCount: dumps.length,
            exceedsLimit: false,
            statusCounts: countByKey(
                dumps,
                ['reported', 'cleaned'],
                (dump, key) => dump.status === key
            ),
            typeCounts: countByKey(dumps, WASTE_TYPES, (dump, key) => dump.types.includes(key))
        };
    },
    export_csv: exportIds,
    export_geojson: exportIds
};
