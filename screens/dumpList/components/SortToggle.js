import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {updateFilters} from '../../../reducers';
import {CaptionText, ControlSize, Icon, IconSize, Spacing, Touchable} from '../../components';

const SortToggle = ({sort, disabled}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const nextSort = sort === 'distance' ? 'date' : 'distance';
    return (
        <Touchable
            accessibilityHint={t('dumpList.sortHint')}
            disabled={disabled}
            onPress={() => dispatch(updateFilters({sort: nextSort}))}
            style={styles.toggle}>
            {!disabled && <Icon name="swap-vertical" size={IconSize.sm} color="primary" />}
            <CaptionText weight="semiBold" color={disabled ? 'textSecondary' : 'primary'}>
                {t(`dumpList.sort.${sort}`)}
            </CaptionText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    toggle: {
        minHeight: ControlSize.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.xs
    }
});

export default SortToggle;
