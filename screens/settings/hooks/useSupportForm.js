import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {useApiClient} from '../../../api/client';
import {sendSupportMessage} from '../../../api/support';
import {useRequestForm} from '../../../hooks';
import {selectUser} from '../../../reducers';
import {optionalEmailField} from '../../../utils/accountFields';
import {buildLengthTest} from '../../../utils/textLength';

const MAX_MESSAGE_LENGTH = 5_000;

const supportSchema = object({
    message: string()
        .trim()
        .required('settings.support.messageRequired')
        .test(
            buildLengthTest({max: MAX_MESSAGE_LENGTH, message: 'settings.support.messageTooLong'})
        ),
    email: optionalEmailField
});

export const useSupportForm = () => {
    const client = useApiClient();
    const user = useSelector(selectUser);
    return useRequestForm({
        schema: supportSchema,
        initialValues: {message: '', email: user?.email ?? ''},
        fieldByErrorCode: {invalid_request: 'email'},
        sendRequest: values => sendSupportMessage(client, values)
    });
};
