import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {clearFilters, selectHasActiveFilters} from '../../../reducers';
import {EmptyState} from '../../components';

const EmptyList = ({isMapArea}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const hasActiveFilters = useSelector(selectHasActiveFilters);

    if (hasActiveFilters) {
        return (
            <EmptyState
                icon="funnel-outline"
                title={t('dumpList.noMatch.title')}
                message={t('dumpList.noMatch.message')}
                action={{
                    label: t('dumpList.noMatch.action'),
                    onPress: () => dispatch(clearFilters())
                }}
            />
        );
    }
    return (
        <EmptyState
            icon="leaf-outline"
            title={t('dumpList.empty.title')}
            message={isMapArea ? t('dumpList.empty.mapMessage') : t('dumpList.empty.worldMessage')}
            action={{
                label: t('dumpList.empty.action'),
                icon: 'add',
                onPress: () => navigation.navigate('Report')
            }}
        />
    );
};

export default EmptyList;
