import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks';
import {
    Button,
    DiscardSheet,
    MapUnavailable,
    Screen,
    ScreenHeader,
    ScrollLayout,
    Spacing,
    TextField
} from '../components';
import PinMap from './components/PinMap';
import {usePinPicker} from './hooks/usePinPicker';

const EXAMPLE_COORDINATES = '48.1421, 17.1004';

const PinPickerScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const {MapView} = useServices();
    const {pin, coordinates, errorKey, discardGuard, dragPin, setCoordinates, confirmPosition} =
        usePinPicker(route.params.position);
    return (
        <Screen
            header={<ScreenHeader title={t('report.picker.title')} onClose={navigation.goBack} />}>
            <ScrollLayout
                bounces={false}
                contentStyle={styles.content}
                footer={
                    <Button
                        icon="checkmark"
                        label={t('report.picker.confirm')}
                        onPress={confirmPosition}
                    />
                }>
                {/* Above the map, where the keyboard cannot cover it. */}
                <View style={styles.field}>
                    <TextField
                        label={t('report.picker.coordinates')}
                        hint={t('report.picker.hint')}
                        error={errorKey && t(errorKey, {example: EXAMPLE_COORDINATES})}
                        icon="location-outline"
                        placeholder={EXAMPLE_COORDINATES}
                        value={coordinates}
                        autoCapitalize="none"
                        autoCorrect={false}
                        selectTextOnFocus
                        returnKeyType="done"
                        onChangeText={setCoordinates}
                        onSubmitEditing={confirmPosition}
                    />
                </View>
                {MapView ? (
                    <PinMap pin={pin} onDrag={dragPin} style={styles.map} />
                ) : (
                    <MapUnavailable style={styles.map} />
                )}
            </ScrollLayout>
            <DiscardSheet guard={discardGuard} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: {padding: 0, gap: 0},
    field: {padding: Spacing.lg},
    map: {flexGrow: 1, minHeight: 180}
});

export default PinPickerScreen;
