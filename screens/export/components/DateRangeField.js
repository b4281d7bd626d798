import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters, useIsCompactLayout, useServices} from '../../../hooks';
import {Field, PickerButton, SegmentedControl, Spacing, useTheme} from '../../components';
import {createDefaultDateRange, setDateBound} from '../dateRange';

const DATE_BOUNDS = ['from', 'to'];

/** A dateRange of null means any time. */
const DateRangeField = ({dateRange, onChange}) => {
    const {t, i18n} = useTranslation();
    const {datePicker} = useServices();
    const {colors} = useTheme();
    const {formatDate} = useFormatters();
    const isStacked = useIsCompactLayout();
    const [editedBound, setEditedBound] = useState(null);

    const handleModeChange = mode => {
        setEditedBound(null);
        onChange(mode === 'anyTime' ? null : (dateRange ?? createDefaultDateRange()));
    };

    return (
        <Field label={t('export.dates.label')}>
            <SegmentedControl
                label={t('export.dates.label')}
                options={[
                    {value: 'anyTime', label: t('export.dates.anyTime')},
                    {value: 'range', label: t('export.dates.range')}
                ]}
                value={dateRange ? 'range' : 'anyTime'}
                onChange={handleModeChange}
            />
            {dateRange && (
                <View testID="date-bounds" style={[styles.bounds, !isStacked && styles.row]}>
                    {DATE_BOUNDS.map(bound => (
                        <PickerButton
                            key={bound}
                            icon="calendar-outline"
                            label={t(`export.dates.${bound}`)}
                            value={formatDate(dateRange[bound])}
                            isExpanded={bound === editedBound}
                            onPress={() => setEditedBound(bound === editedBound ? null : bound)}
                            style={!isStacked && styles.column}
                        />
                    ))}
                </View>
            )}
            {editedBound && (
                <datePicker.Calendar
                    key={editedBound}
                    label={t(`export.dates.${editedBound}`)}
                    value={dateRange[editedBound]}
                    maximumDate={dayjs().endOf('day').toDate()}
                    language={i18n.language}
                    accentColor={colors.primary}
                    onChange={date => onChange(setDateBound(dateRange, editedBound, date))}
                    onClose={() => setEditedBound(null)}
                />
            )}
        </Field>
    );
};

const styles = StyleSheet.create({
    bounds: {gap: Spacing.sm, marginTop: Spacing.xs},
    row: {flexDirection: 'row'},
    column: {flex: 1}
});

export default DateRangeField;
