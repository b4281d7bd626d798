import {useTranslation} from 'react-i18next';
import {AreaField, createThemedStyles, FilterSheet, useModalNavigation} from '../../components';

const ListFilterSheet = ({visible, summary, onClose}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const openModal = useModalNavigation();

    const handlePickCountry = () => {
        onClose();
        openModal('CountryPicker');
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
