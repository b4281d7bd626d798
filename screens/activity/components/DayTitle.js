import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../../hooks';
import {measureAge} from '../../../utils/dayjs';
import {SectionTitle, Spacing} from '../../components';

const DayTitle = ({date}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    const ageInDays = measureAge(date, 'day');
    const recentDayNames = [t('activity.today'), t('activity.yesterday')];
    return (
        <SectionTitle style={styles.title}>
            {recentDayNames[ageInDays] ?? formatDate(date)}
        </SectionTitle>
    );
};

const styles = StyleSheet.create({
    title: {padding: Spacing.lg, paddingBottom: Spacing.sm}
});

export default DayTitle;
