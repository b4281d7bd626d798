import {array, mixed, object, string} from 'yup';
import {isZeroPosition} from '../../utils/geography';
import {buildLengthTest} from '../../utils/textLength';
import {needsConfirmation} from './pinRules';

export const MAX_PHOTO_COUNT = 3;
export const MAX_NOTE_LENGTH = 500;

export const INITIAL_VALUES = {
    photos: [],
    pin: null,
    size: null,
    types: [],
    note: '',
    anonymous: false,
    dismissedDumpIds: []
};

const cleanSchema = object({
    note: string()
        .trim()
        .test(buildLengthTest({max: MAX_NOTE_LENGTH, message: 'report.note.tooLong'}))
});

const updateSchema = cleanSchema.shape({photos: array().min(1, 'report.photos.required')});

const createSchema = updateSchema.shape({
    pin: mixed()
        .required('report.location.required')
        .test('nonZero', 'report.location.required', pin => !pin || !isZeroPosition(pin))
        .test('confirmed', 'report.location.unconfirmed', pin => !needsConfirmation(pin)),
    size: string().required('report.size.required'),
    types: array().min(1, 'report.types.required')
});

/** Yup schemas by action kind. */
export const ACTION_SCHEMAS = {create: createSchema, update: updateSchema, clean: cleanSchema};
