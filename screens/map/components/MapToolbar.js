import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Spacing, StatusFilter} from '../../components';
import {useFloatingStyle} from '../hooks/useFloatingStyle';

const MapToolbar = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const floatingStyle = useFloatingStyle();
    return (
        <View style={styles.toolbar}>
            <StatusFilter style={[floatingStyle, styles.filter]} />
            <IconButton
                isFloating
                icon="material:file-export-outline"
                label={t('map.export')}
                onPress={() => navigation.navigate('Export')}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    // Beside long labels, the Export button wraps before the filter's segments do.
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: Spacing.sm,
        pointerEvents: 'box-none'
    },
    filter: {flexGrow: 1, maxWidth: '100%'}
});

export default MapToolbar;
