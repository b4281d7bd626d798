import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useDiscardGuard, useExclusiveCallback, useIsOnline, useRuntime} from '../../../hooks';
import {selectUser, showToast} from '../../../reducers';
import {ACTION_SCHEMAS, INITIAL_VALUES} from '../actionSchemas';
import {buildActionDraft} from '../buildActionDraft';
import {isManualPin} from '../pinRules';
import {useFieldScrolling} from './useFieldScrolling';
import {usePhotos} from './usePhotos';

const hasUserInput = ({photos, pin, size, types, note}) =>
    Boolean(photos.length || isManualPin(pin) || size || types.length || note.trim());

/**
 * The state of a form that queues one action.
 *
 * @param {object} options
 * @param {'create' | 'update' | 'clean'} options.kind
 * @param {?import('../../../api/schema').DumpListItem} options.dump Null for a create.
 * @param {(position: {lat: number, lng: number}) => void} options.onSaved Leaves the screen.
 */
export const useActionForm = ({kind, dump, onSaved}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const {queue} = useRuntime();
    const isOnline = useIsOnline();
    const user = useSelector(selectUser);
    const {scrollProps, noteInputRef, saveFieldLayout, scrollToTopmostField} = useFieldScrolling();
    const [saveState, setSaveState] = useState('idle');
    const formik = useFormik({
        initialValues: INITIAL_VALUES,
        validationSchema: ACTION_SCHEMAS[kind],
        onSubmit: values => (needsSignIn ? openSignIn() : saveAction(values))
    });
    const photoList = usePhotos(formik.values.photos, photos =>
        formik.setFieldValue('photos', photos)
    );
    const isCompressing = photoList.compressingCount > 0;
    const discardGuard = useDiscardGuard(hasUserInput(formik.values) || isCompressing);
    const needsSignIn = kind === 'clean' && !user;

    const openSignIn = () => navigation.navigate('SignIn', {reason: 'clean'});

    const saveAction = async values => {
        const draft = buildActionDraft({kind, dump, values, user});
        setSaveState('saving');
        try {
            await queue.enqueueAction(draft);
        } catch {
            setSaveState('failed');
            return;
        }
        const message = isOnline ? undefined : t('report.savedOffline');
        dispatch(showToast({title: t('report.saved'), message}));
        discardGuard.disableGuard();
        onSaved({lat: draft.location.lat, lng: draft.location.lng});
    };

    const submitForm = useExclusiveCallback(async () => {
        Keyboard.dismiss();
        scrollToTopmostField(Object.keys(await formik.validateForm()));
        await formik.submitForm();
    });

    const getFieldProps = name => ({
        value: formik.values[name],
        error: formik.submitCount > 0 && formik.errors[name] ? t(formik.errors[name]) : undefined,
        onChange: value => formik.setFieldValue(name, value),
        onLayout: event => saveFieldLayout(name, event)
    });

    return {
        kind,
        photoList,
        scrollProps,
        noteInputRef,
        discardGuard,
        needsSignIn,
        isBusy: isCompressing || saveState === 'saving',
        hasSaveFailed: saveState === 'failed',
        getFieldProps,
        openSignIn,
        submitForm
    };
};
