import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState, Spacing} from '../../components';
import QueueBanner from './QueueBanner';
import ReportButton from './ReportButton';

/** The Map tab of a build whose MapView service is null. */
const MapFallback = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.container, {paddingTop: insets.top + Spacing.sm}]}>
            <QueueBanner />
            <EmptyState
                icon="map-outline"
                title={t('map.unavailable.title')}
                message={t('map.unavailable.message')}
                action={{
                    variant: 'secondary',
                    icon: 'list',
                    label: t('map.unavailable.openList'),
                    onPress: () => navigation.navigate('DumpList')
                }}
            />
            <ReportButton />
        </View>
    );
};

const styles = StyleSheet.create({
    container: {flex: 1, padding: Spacing.lg}
});

export default MapFallback;
