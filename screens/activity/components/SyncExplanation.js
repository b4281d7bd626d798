import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters, useIsOnline} from '../../../hooks';
import {CaptionText, Spacing} from '../../components';

const ERROR_COLORS = {failed: 'danger', limited: 'warning'};

const findPendingCause = (action, isOnline) => {
    if (!isOnline) {
        return 'offline';
    }
    return action.attempts > 0 ? 'retrying' : 'pending';
};

const SyncExplanation = ({action, syncState}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const isOnline = useIsOnline();
    const cause = syncState === 'pending' ? findPendingCause(action, isOnline) : syncState;
    return (
        <View style={styles.explanation}>
            {syncState in ERROR_COLORS && (
                <CaptionText weight="semiBold" color={ERROR_COLORS[syncState]}>
                    {formatError(action.lastError)}
                </CaptionText>
            )}
            <CaptionText>{t(`activity.explanation.${cause}`)}</CaptionText>
        </View>
    );
};

const styles = StyleSheet.create({
    explanation: {flexShrink: 1, gap: Spacing.xxs}
});

export default SyncExplanation;
