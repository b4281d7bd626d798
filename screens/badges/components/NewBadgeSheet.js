import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useHasTransitionEnded} from '../../../hooks';
import {dismissNewBadge, selectNewBadgeCode} from '../../../reducers';
import {Button, Sheet} from '../../components';
import BadgeDetails from './BadgeDetails';

/** Shows each newly awarded badge in turn. */
const NewBadgeSheet = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const code = useSelector(selectNewBadgeCode);
    const hasTransitionEnded = useHasTransitionEnded();

    const handleClose = () => dispatch(dismissNewBadge());

    return (
        <Sheet
            visible={hasTransitionEnded && code !== null}
            label={t('badges.newBadge')}
            onClose={handleClose}>
            {code && <BadgeDetails code={code} status={t('badges.newBadge')} />}
            <Button label={t('common.done')} onPress={handleClose} />
        </Sheet>
    );
};

export default NewBadgeSheet;
