import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useFormatters} from './useFormatters';
import {useRequest} from './useRequest';

/**
 * A form of text fields that sends one request.
 *
 * @param {object} options
 * @param {import('yup').ObjectSchema} options.schema The return key follows its order of fields.
 * @param {Record<string, string>} options.initialValues
 * @param {Record<string, string>} [options.fieldByErrorCode] The field that shows an ApiError.
 * @param {(values: object) => Promise<*>} options.sendRequest Receives the values cast by schema.
 * @param {(result: *) => void} [options.onSuccess]
 */
export const useRequestForm = ({
    schema,
    initialValues,
    fieldByErrorCode,
    sendRequest,
    onSuccess
}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const inputsRef = useRef({});
    const request = useRequest({
        sendRequest: () => sendRequest(schema.cast(formik.values, {stripUnknown: true})),
        onSuccess
    });
    const formik = useFormik({initialValues, validationSchema: schema, onSubmit: request.send});
    const {values, errors, submitCount} = formik;
    const fieldNames = Object.keys(schema.fields);
    const rejectedField = fieldByErrorCode?.[request.error?.code];

    const submitForm = async () => {
        const currentErrors = await formik.validateForm();
        const invalidField = fieldNames.find(name => currentErrors[name]);
        if (invalidField) {
            // Focusing a field also scrolls it into view.
            inputsRef.current[invalidField]?.focus();
        } else {
            Keyboard.dismiss();
        }
        formik.submitForm();
    };

    const getFieldError = name => {
        if (submitCount > 0 && errors[name]) {
            return t(errors[name]);
        }
        return name === rejectedField ? formatError(request.error.code) : undefined;
    };

    return {
        values,
        isDirty: Object.keys(values).some(name => values[name] !== initialValues[name]),
        isPending: request.isPending,
        isSuccess: request.isSuccess,
        /** The failure of the request, unless a field shows it. */
        error: rejectedField ? null : request.error,
        submitForm,
        /** Hides every error, and keeps the values that changedValues does not name. */
        restartForm: changedValues => {
            request.clearResult();
            formik.resetForm({values: {...values, ...changedValues}});
        },
        /** Returns the props of a TextField. */
        getFieldProps: name => {
            const nextName = fieldNames[fieldNames.indexOf(name) + 1];
            return {
                ref: input => {
                    inputsRef.current[name] = input;
                },
                value: values[name],
                error: getFieldError(name),
                returnKeyType: nextName ? 'next' : 'done',
                submitBehavior: 'submit',
                onChangeText: text => {
                    request.clearResult();
                    formik.setFieldValue(name, text);
                },
                onSubmitEditing: () =>
                    nextName ? inputsRef.current[nextName].focus() : submitForm()
            };
        }
    };
};
