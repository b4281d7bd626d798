import {Fragment} from 'react';
import {View} from 'react-native';
import {Divider} from '../graphics';
import {createThemedStyles, Radius} from '../theme';
import RadioRow from './RadioRow';

/** @param {{label: string, options: {value: *, label: string, description?: string}[]}} props */
const RadioGroup = ({label, options, value, onChange}) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(({value: optionValue, ...rowProps}, index) => (
                <Fragment key={String(optionValue)}>
                    {index > 0 && <Divider />}
                    <RadioRow
                        {...rowProps}
                        isSelected={optionValue === value}
                        onPress={() => onChange(optionValue)}
                    />
                </Fragment>
            ))}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    group: {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: Radius.card
    }
}));

export default RadioGroup;
