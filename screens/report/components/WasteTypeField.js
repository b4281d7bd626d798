import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../../hooks';
import {WASTE_TYPES} from '../../../utils/dumpAttributes';
import {toggleItem} from '../../../utils/toggleItem';
import {
    CaptionText,
    Field,
    Icon,
    IconSize,
    Radius,
    useTheme,
    WASTE_TYPE_ICONS,
    WasteTypeColors
} from '../../components';
import {OptionGrid, OptionTile} from './OptionTile';

const WasteTypeGlyph = ({type}) => {
    const {glyph, tint} = WasteTypeColors[useTheme().colorScheme][type];
    return (
        <View style={[styles.circle, {backgroundColor: tint}]}>
            <Icon name={WASTE_TYPE_ICONS[type]} size={IconSize.lg} style={{color: glyph}} />
        </View>
    );
};

const WasteTypeField = ({value, error, onChange, onLayout}) => {
    const {t} = useTranslation();
    const columnCount = useIsNarrowScreen() ? 2 : 3;
    return (
        <Field
            label={t('report.types.label')}
            accessory={<CaptionText>{t('report.types.hint')}</CaptionText>}
            error={error}
            onLayout={onLayout}>
            <OptionGrid role="group" aria-label={t('report.types.label')}>
                {WASTE_TYPES.map(type => (
                    <OptionTile
                        key={type}
                        role="checkbox"
                        label={t(`dump.type.${type}`)}
                        tone={type === 'hazardous' ? 'warning' : 'success'}
                        isSelected={value.includes(type)}
                        columnCount={columnCount}
                        onPress={() => onChange(toggleItem(value, type))}>
                        <WasteTypeGlyph type={type} />
                    </OptionTile>
                ))}
            </OptionGrid>
        </Field>
    );
};

const styles = StyleSheet.create({
    circle: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.pill
    }
});

export default WasteTypeField;
