import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks';
import {BodyText, Button, ProgressBar, Sheet} from '../../components';
import {formatProgress, getProgressFraction} from '../badgeProgress';
import BadgeDetails from './BadgeDetails';

/** Closed while badge is undefined. */
const BadgeSheet = ({badge, onClose}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    if (!badge) {
        return <Sheet visible={false} />;
    }
    const {code, awardedAt} = badge;
    const status = awardedAt
        ? t('badges.earnedOn', {date: formatDate(awardedAt)})
        : t('badges.locked');
    return (
        <Sheet visible label={t(`badges.catalogue.${code}.name`)} onClose={onClose}>
            <BadgeDetails code={code} status={status} isLocked={!awardedAt} />
            <ProgressBar fraction={getProgressFraction(badge)} />
            <BodyText weight="semiBold" align="center">
                {formatProgress(t, badge)}
            </BodyText>
            <Button label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
};

export default BadgeSheet;
