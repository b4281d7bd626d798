/** Yup schemas of account fields, with the server's limits. Messages are translation keys. */

import {string} from 'yup';
import {buildLengthTest} from './textLength';

// Yup's email() refuses non-ASCII addresses and accepts a domain without a dot, unlike the server.
const EMAIL_PATTERN = /^[^@,;]+@[^@,;.]+(\.[^@,;.]+)+$/;

// Keyboards add a space after a suggestion, and some after each dot.
export const normalizeEmail = text => text.replace(/\s/g, '').toLowerCase();

export const optionalEmailField = string()
    .transform(normalizeEmail)
    .matches(EMAIL_PATTERN, {message: 'signIn.errors.emailInvalid', excludeEmptyString: true});

export const emailField = optionalEmailField.required('signIn.errors.emailRequired');

export const displayNameField = string()
    .transform(text => text.replace(/\s+/g, ' ').trim())
    .required('signIn.errors.nameRequired')
    .test(buildLengthTest({min: 2, max: 40, message: 'signIn.errors.nameLength'}));

export const passwordField = string()
    .required('signIn.errors.passwordRequired')
    .test(buildLengthTest({min: 8, max: 128, message: 'signIn.errors.passwordLength'}));

// NFKC converts full-width digits to ASCII.
export const resetCodeField = string()
    .transform(text => text.normalize('NFKC').replace(/\D/g, ''))
    .required('signIn.errors.codeInvalid')
    .length(6, 'signIn.errors.codeInvalid');
