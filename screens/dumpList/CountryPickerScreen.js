import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {selectFilters, updateFilters} from '../../reducers';
import {listCountries, searchCountries} from '../../utils/countries';
import {
    createThemedStyles,
    Divider,
    EmptyState,
    RadioRow,
    Screen,
    ScreenHeader,
    Spacing,
    TextField
} from '../components';

const CountryPickerScreen = ({navigation}) => {
    const {t, i18n} = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const dispatch = useDispatch();
    const {country: selectedCode} = useSelector(selectFilters);
    const [searchText, setSearchText] = useState('');
    const countries = useMemo(() => listCountries(i18n.language), [i18n.language]);
    const matches = searchCountries(countries, searchText);

    const handleSelect = code => {
        // The second tap of a double tap arrives while the screen is closing.
        if (navigation.isFocused()) {
            dispatch(updateFilters({area: 'country', country: code}));
            navigation.goBack();
        }
    };

    const handleSubmit = () => {
        if (matches.length === 1) {
            handleSelect(matches[0].code);
        }
    };

    const renderCountry = ({item: {code, name}}) => (
        <RadioRow
            label={name}
            isSelected={code === selectedCode}
            onPress={() => handleSelect(code)}
        />
    );

    const title = t('dumpList.countryPicker.title');
    return (
        <Screen header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
            <KeyboardAvoidingView behavior="padding" style={styles.container}>
                <View style={styles.search}>
                    <TextField
                        label={t('dumpList.countryPicker.search')}
                        placeholder={t('dumpList.countryPicker.placeholder')}
                        icon="search"
                        value={searchText}
                        onChangeText={setSearchText}
                        onSubmitEditing={handleSubmit}
                        autoCorrect={false}
                        enterKeyHint="search"
                    />
                </View>
                {matches.length === 0 ? (
                    <EmptyState
                        icon="earth-outline"
                        title={t('dumpList.countryPicker.noMatchTitle')}
                        message={t('dumpList.countryPicker.noMatchMessage')}
                    />
                ) : (
                    <View role="radiogroup" aria-label={title} style={styles.list}>
                        <FlashList
                            // New matches start at the top.
                            key={searchText}
                            data={matches}
                            renderItem={renderCountry}
                            keyExtractor={country => country.code}
                            ItemSeparatorComponent={Divider}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={{paddingBottom: insets.bottom}}
                        />
                    </View>
                )}
            </KeyboardAvoidingView>
        </Screen>
    );
};

const useStyles = createThemedStyles(colors => ({
    container: {flex: 1},
    search: {padding: Spacing.lg},
    list: {
        flex: 1,
        paddingHorizontal: Spacing.xs,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border
    }
}));

export default CountryPickerScreen;
