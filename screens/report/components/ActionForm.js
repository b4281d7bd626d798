import {useTranslation} from 'react-i18next';
import {DiscardSheet, EmptyState, Screen, ScrollLayout} from '../../components';
import {usePhotoSources} from '../hooks/usePhotoSources';
import AnonymitySwitch from './AnonymitySwitch';
import FormHeader from './FormHeader';
import NoteField from './NoteField';
import PhotoField from './PhotoField';
import SubmitBar from './SubmitBar';

/**
 * The screen that every action kind shares. form is a result of useActionForm. summary precedes
 * the photos, and children are the fields between the photos and the note.
 */
const ActionForm = ({form, summary, children}) => {
    const {t} = useTranslation();
    const photoSources = usePhotoSources(form.photoList);
    const isPhotoOptional = form.kind === 'clean';
    const needsPhoto = !isPhotoOptional && form.photoList.photos.length === 0;

    return (
        <Screen header={<FormHeader kind={form.kind} />}>
            {needsPhoto && photoSources.isCameraDenied && photoSources.isGalleryDenied ? (
                <EmptyState
                    icon="material:camera-off-outline"
                    tone="warning"
                    title={t('report.photos.bothDeniedTitle')}
                    message={t('report.photos.bothDeniedMessage')}
                    action={{
                        label: t('common.openSettings'),
                        icon: 'settings-outline',
                        onPress: photoSources.openSettings
                    }}
                />
            ) : (
                <ScrollLayout {...form.scrollProps} footer={<SubmitBar form={form} />}>
                    {summary}
                    <PhotoField
                        {...form.getFieldProps('photos')}
                        photoList={form.photoList}
                        photoSources={photoSources}
                        isOptional={isPhotoOptional}
                    />
                    {children}
                    <NoteField
                        {...form.getFieldProps('note')}
                        ref={form.noteInputRef}
                        kind={form.kind}
                    />
                    <AnonymitySwitch {...form.getFieldProps('anonymous')} />
                </ScrollLayout>
            )}
            <DiscardSheet guard={form.discardGuard} />
        </Screen>
    );
};

export default ActionForm;
