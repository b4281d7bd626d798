import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Field} from '../forms';
import {Spacing} from '../theme';
import FilterChip from './FilterChip';

/** @param {{label: string, options: import('./filterOptions').FilterOption[]}} props */
const ChipField = ({label, options}) => {
    const dispatch = useDispatch();
    return (
        <Field label={label}>
            <View role="group" aria-label={label} style={styles.chips}>
                {options.map(({toggleAction, icon, ...option}) => (
                    <FilterChip
                        key={option.label}
                        {...option}
                        role="checkbox"
                        aria-checked={option.isSelected}
                        icon={option.isSelected ? 'material:check-bold' : icon}
                        onPress={() => dispatch(toggleAction)}
                    />
                ))}
            </View>
        </Field>
    );
};

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm}
});

export default ChipField;
