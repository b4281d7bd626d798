import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import {useDiscardGuard, useExclusiveCallback} from '../../../hooks';
import {selectViewport} from '../../../reducers';
import {formatCoordinates} from '../../../utils/geography';
import {parseCoordinates} from '../../../utils/parseCoordinates';
import {MIN_STREET_ZOOM} from '../../../utils/viewports';
import {createManualPin} from '../pinRules';

const pickerSchema = object({
    coordinates: string().test((text, {createError}) => {
        const {errorCode} = parseCoordinates(text ?? '');
        return !errorCode || createError({message: `report.picker.errors.${errorCode}`});
    })
});

/** The text field holds the position: a drag writes to it, and the map follows what is typed. */
export const usePinPicker = currentPosition => {
    const navigation = useNavigation();
    const viewport = useSelector(selectViewport);
    const initialPosition =
        currentPosition ?? (viewport?.zoom >= MIN_STREET_ZOOM ? viewport.center : null);

    const {values, errors, dirty, submitCount, setValues, submitForm} = useFormik({
        initialValues: {
            coordinates: initialPosition ? formatCoordinates(initialPosition) : '',
            source: 'coordinates'
        },
        validationSchema: pickerSchema,
        onSubmit: ({coordinates}) => {
            discardGuard.disableGuard();
            navigation.popTo('Report', {pickedPosition: parseCoordinates(coordinates).position});
        }
    });
    const discardGuard = useDiscardGuard(dirty);
    const confirmPosition = useExclusiveCallback(submitForm);

    const pin = useMemo(() => {
        const {position} = parseCoordinates(values.coordinates);
        return position ? createManualPin(position, values.source) : null;
    }, [values]);

    return {
        pin,
        discardGuard,
        coordinates: values.coordinates,
        errorKey: submitCount > 0 ? errors.coordinates : undefined,
        dragPin: center => setValues({coordinates: formatCoordinates(center), source: 'drag'}),
        setCoordinates: coordinates => setValues({coordinates, source: 'coordinates'}),
        confirmPosition
    };
};
