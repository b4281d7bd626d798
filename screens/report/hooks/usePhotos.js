import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../../hooks';
import {compressPhoto} from '../../../utils/compressPhoto';
import {deleteTemporaryFiles} from '../../../utils/deleteTemporaryFiles';
import {MAX_PHOTO_COUNT} from '../actionSchemas';

const collectFulfilledValues = async promises =>
    (await Promise.allSettled(promises))
        .filter(({status}) => status === 'fulfilled')
        .map(({value}) => value);

/**
 * Compresses a form's photos, and deletes their files when the form closes; the queue keeps
 * copies of its own.
 *
 * @param {{uri: string, takenAt: string, source: 'camera' | 'gallery'}[]} photos
 * @param {(updater: Function) => void} setPhotos
 */
export const usePhotos = (photos, setPhotos) => {
    const services = useServices();
    const compressionsRef = useRef([]);
    const [compressingCount, setCompressingCount] = useState(0);
    const [hasUnreadablePhoto, setHasUnreadablePhoto] = useState(false);

    useEffect(() => {
        const compressions = compressionsRef.current;
        return () => {
            collectFulfilledValues(compressions).then(uris =>
                deleteTemporaryFiles(services.files, uris)
            );
        };
    }, [services]);

    const addPhotos = async (sourceUris, source) => {
        const takenAt = new Date().toISOString();
        const compressions = sourceUris.map(uri => compressPhoto(services, uri));
        compressionsRef.current.push(...compressions);
        setHasUnreadablePhoto(false);
        setCompressingCount(count => count + sourceUris.length);

        const uris = await collectFulfilledValues(compressions);
        setPhotos(current => [...current, ...uris.map(uri => ({uri, takenAt, source}))]);
        setHasUnreadablePhoto(uris.length < sourceUris.length);
        setCompressingCount(count => count - sourceUris.length);
    };

    return {
        photos,
        compressingCount,
        remainingCount: MAX_PHOTO_COUNT - photos.length - compressingCount,
        hasUnreadablePhoto,
        addPhotos,
        removePhoto: uri => setPhotos(current => current.filter(photo => photo.uri !== uri)),
        reportUnreadablePhoto: () => setHasUnreadablePhoto(true)
    };
};
