import {object} from 'yup';
import {confirmReset, createAccount, requestResetCode, signInWithPassword} from '../../api/auth';
import {
    displayNameField,
    emailField,
    passwordField,
    resetCodeField
} from '../../utils/accountFields';

/** The forms of the Sign-in screen. Back leads to previousStep; a step without one has Close. */
export const SIGN_IN_STEPS = {
    signIn: {
        schema: object({email: emailField, password: passwordField}),
        sendRequest: signInWithPassword
    },
    signUp: {
        schema: object({displayName: displayNameField, email: emailField, password: passwordField}),
        sendRequest: createAccount
    },
    requestReset: {
        schema: object({email: emailField}),
        sendRequest: requestResetCode,
        previousStep: 'signIn'
    },
    confirmReset: {
        schema: object({email: emailField, code: resetCodeField, password: passwordField}),
        sendRequest: confirmReset,
        previousStep: 'requestReset'
    }
};
