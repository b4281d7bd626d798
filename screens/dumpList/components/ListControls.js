import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {clearFilters} from '../../../reducers';
import {getCountryName} from '../../../utils/countries';
import {ActiveFilters, Button, CaptionText, Spacing, StatusFilter} from '../../components';
import SortToggle from './SortToggle';

// Below this width for the count, the sort toggle wraps onto its own line.
const MIN_COUNT_WIDTH = 120;

const describeCount = ({t, language, summary, filter}) => {
    const count = summary.totalCount;
    if (summary.exceedsLimit) {
        return t('dumpList.count.overLimit');
    }
    if (filter.country) {
        const country = getCountryName(filter.country, language);
        return t('dumpList.count.country', {count, country});
    }
    return filter.bounds ? t('dumpList.count.map', {count}) : t('dumpList.count.world', {count});
};

const ListControls = ({search: {filter, sort}, summary, canSortByDistance}) => {
    const {t, i18n} = useTranslation();
    const dispatch = useDispatch();
    const {country, types, sizes} = filter;
    const chipCount = types.length + sizes.length + (country ? 1 : 0);
    return (
        <View>
            <StatusFilter style={styles.statusFilter} />
            {chipCount > 0 && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={styles.chips}>
                    <ActiveFilters country={country} types={types} sizes={sizes} />
                    {chipCount > 1 && (
                        <Button
                            variant="text"
                            label={t('dumpList.filters.clear')}
                            onPress={() => dispatch(clearFilters())}
                        />
                    )}
                </ScrollView>
            )}
            <View style={styles.countRow}>
                <CaptionText style={styles.count}>
                    {summary && describeCount({t, language: i18n.language, summary, filter})}
                </CaptionText>
                <SortToggle sort={sort} disabled={!canSortByDistance} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    statusFilter: {marginHorizontal: Spacing.lg, marginTop: Spacing.md},
    chips: {gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm},
    countRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: Spacing.md,
        paddingHorizontal: Spacing.lg
    },
    count: {flexGrow: 1, flexBasis: MIN_COUNT_WIDTH}
});

export default ListControls;
