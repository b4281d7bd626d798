import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestForm, useRuntime} from '../../../hooks';
import {SIGN_IN_STEPS} from '../signInSteps';

const FIELD_BY_ERROR_CODE = {
    email_taken: 'email',
    invalid_credentials: 'password',
    // The address is the only field that the server validates more strictly than the form.
    invalid_request: 'email',
    invalid_reset_code: 'code'
};

/** One form serves every step, so that typed text survives a change of step. */
export const useSignInForm = ({initialEmail, onSignedIn}) => {
    const {i18n} = useTranslation();
    const {client, session} = useRuntime();
    const [step, setStep] = useState('signIn');
    const {schema, sendRequest, previousStep} = SIGN_IN_STEPS[step];
    const createsSession = step !== 'requestReset';

    const form = useRequestForm({
        schema,
        initialValues: {displayName: '', email: initialEmail, password: '', code: ''},
        fieldByErrorCode: FIELD_BY_ERROR_CODE,
        sendRequest: async values => {
            const result = await sendRequest(client, {...values, locale: i18n.language});
            if (createsSession) {
                await session.saveSession(result);
            }
            return result;
        },
        onSuccess: result =>
            createsSession
                ? onSignedIn(result.user)
                : changeStep('confirmReset', {code: '', password: ''})
    });

    const changeStep = (nextStep, changedValues) => {
        form.restartForm(changedValues);
        setStep(nextStep);
    };

    return {form, step, previousStep, changeStep};
};
