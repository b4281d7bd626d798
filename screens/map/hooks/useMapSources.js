import {useMemo} from 'react';
import {useQueuedActions} from '../../../hooks';
import {isUnsent} from '../../../queue';
import {
    buildPendingSource,
    buildSelectionSource,
    buildUserSource,
    useTheme
} from '../../components';

const listPendingPositions = actions =>
    actions
        .filter(action => action.kind === 'create' && isUnsent(action))
        .map(action => action.location);

/** Returns the Map screen's sources, bottom first. Each is rebuilt only when its data changes. */
export const useMapSources = ({dumps, fix, selection}) => {
    const {colors} = useTheme();
    const actions = useQueuedActions();
    const selectedPoint =
        selection?.dumpIds.length === 1
            ? dumps.matchingPoints.find(point => point.dumpId === selection.dumpIds[0])
            : null;

    const userSource = useMemo(() => buildUserSource(fix, colors), [colors, fix]);
    const pendingSource = useMemo(
        () => buildPendingSource(listPendingPositions(actions)),
        [actions]
    );
    const selectionSource = useMemo(() => buildSelectionSource(selectedPoint), [selectedPoint]);

    return useMemo(
        () => [userSource, dumps.source, pendingSource, selectionSource],
        [dumps.source, pendingSource, selectionSource, userSource]
    );
};
