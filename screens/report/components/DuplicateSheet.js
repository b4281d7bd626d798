import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters, useHasTransitionEnded} from '../../../hooks';
import {Button, createThemedStyles, DumpCard, Sheet} from '../../components';
import {useDuplicates} from '../hooks/useDuplicates';

/**
 * Asks once about each reported dump near the pin. Closing the sheet is no answer, so it does not
 * call onDismiss, and the server may still merge the report.
 */
const DuplicateSheet = ({pin, dismissedIds, onSelect, onDismiss}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {formatDistance} = useFormatters();
    const hasTransitionEnded = useHasTransitionEnded();
    const [skippedIds, setSkippedIds] = useState([]);
    const dumps = useDuplicates(pin).filter(
        ({id}) => !dismissedIds.includes(id) && !skippedIds.includes(id)
    );
    const dumpIds = dumps.map(dump => dump.id);
    const distance = formatDistance(dumps[0]?.distanceM ?? 0);

    return (
        <Sheet
            visible={hasTransitionEnded && dumps.length > 0}
            title={
                dumps.length > 1 ? t('report.duplicate.titleSeveral') : t('report.duplicate.title')
            }
            message={t('report.duplicate.message', {distance})}
            onClose={() => setSkippedIds([...skippedIds, ...dumpIds])}>
            {dumps.map(dump => (
                <Fragment key={dump.id}>
                    <DumpCard dump={dump} distanceM={dump.distanceM} style={styles.card} />
                    <Button label={t('report.duplicate.update')} onPress={() => onSelect(dump)} />
                </Fragment>
            ))}
            <Button
                variant="secondary"
                label={t('report.duplicate.dismiss')}
                onPress={() => onDismiss(dumpIds)}
            />
        </Sheet>
    );
};

const useStyles = createThemedStyles(colors => ({
    card: {borderWidth: 1, borderColor: colors.border}
}));

export default DuplicateSheet;
