import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {object} from 'yup';
import {updateAccount} from '../../../api/account';
import {useRequestForm, useRuntime} from '../../../hooks';
import {showToast} from '../../../reducers';
import {displayNameField} from '../../../utils/accountFields';
import {Button, DisplayNameField, RequestErrorNotice, Sheet} from '../../components';

const nameSchema = object({displayName: displayNameField});

// The form outlives the sheet's content, so an accidental swipe loses no text.
const EditNameSheet = ({user, visible, onClose}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {client, session} = useRuntime();
    const form = useRequestForm({
        schema: nameSchema,
        initialValues: {displayName: user.displayName},
        sendRequest: changes => updateAccount(client, changes).then(session.saveUser),
        onSuccess: () => {
            onClose();
            dispatch(showToast({title: t('settings.profile.saved')}));
        }
    });
    return (
        <Sheet visible={visible} title={t('settings.profile.editName')} onClose={onClose}>
            <DisplayNameField {...form.getFieldProps('displayName')} />
            <RequestErrorNotice error={form.error} onRetry={form.submitForm} />
            <Button
                label={t('settings.profile.save')}
                isBusy={form.isPending}
                onPress={form.submitForm}
            />
        </Sheet>
    );
};

export default EditNameSheet;
