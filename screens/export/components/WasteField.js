import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActiveFilters, FilterSheet, PickerButton, Spacing} from '../../components';

const WasteField = ({types, sizes}) => {
    const {t} = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const count = types.length + sizes.length;
    return (
        <View>
            <PickerButton
                icon="options-outline"
                label={t('export.waste.label')}
                value={count > 0 ? t('export.waste.selected', {count}) : t('export.waste.all')}
                trailingIcon="chevron-down"
                onPress={() => setIsSheetOpen(true)}
            />
            {count > 0 && (
                <View style={styles.chips}>
                    <ActiveFilters types={types} sizes={sizes} />
                </View>
            )}
            <FilterSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </View>
    );
};

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm, marginTop: Spacing.xs}
});

export default WasteField;
