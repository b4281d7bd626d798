import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AreaField, createThemedStyles, FilterSheet, useSheetLock} from '../../components';

const ListFilterSheet = ({visible, summary, onClose}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const [isPickerRequested, setIsPickerRequested] = useState(false);
    // CountryPicker is a modal, which iOS cannot present until the sheet has closed.
    const {hasLock, releaseLock} = useSheetLock(isPickerRequested);

    useEffect(() => {
        if (hasLock) {
            setIsPickerRequested(false);
            releaseLock();
            navigation.navigate('CountryPicker');
        }
    }, [hasLock, navigation, releaseLock]);

    const handlePickCountry = () => {
        onClose();
        setIsPickerRequested(true);
    };

    const hasExactCount = summary?.totalCount > 0 && !summary.exceedsLimit;
    return (
        <FilterSheet
            visible={visible}
            closeLabel={
                hasExactCount ? t('dumpList.filters.show', {count: summary.totalCount}) : undefined
            }
            onClose={onClose}>
            <AreaField onPickCountry={handlePickCountry} controlStyle={styles.areaControl} />
        </FilterSheet>
    );
};

const useStyles = createThemedStyles(colors => ({
    areaControl: {backgroundColor: colors.surfaceMuted}
}));

export default ListFilterSheet;
