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
export const useRequestForm = ({schema, initialValues, fieldByErrorCode, ...requestOptions}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const inputsRef = useRef({});
    const request = useRequest(requestOptions);
    const {values, errors, submitCount, setFieldValue, resetForm, submitForm} = useFormik({
        initialValues,
        validationSchema: schema,
        onSubmit: async validValues => {
            Keyboard.dismiss();
            request.send(schema.cast(validValues, {stripUnknown: true}));
        }
    });
    const fieldNames = Object.keys(schema.fields);
    const rejectedField = fieldByErrorCode?.[request.error?.code];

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
            resetForm({values: {...values, ...changedValues}});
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
                    setFieldValue(name, text);
                },
                onSubmitEditing: () =>
                    nextName ? inputsRef.current[nextName].focus() : submitForm()
            };
        }
    };
};
