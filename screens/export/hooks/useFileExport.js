import {useNavigation} from '@react-navigation/native';
import {hashKey, useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useRef} from 'react';
import {useApiClient} from '../../../api/client';
import {EXPORT_FORMATS, fetchExport} from '../../../api/exports';
import {useServices} from '../../../hooks';

/**
 * Downloads the file and opens the share sheet. error is null once request has changed.
 *
 * @param {Parameters<typeof fetchExport>[1]} request
 */
export const useFileExport = request => {
    const client = useApiClient();
    const navigation = useNavigation();
    const {files, share} = useServices();
    // The mutation's isPending changes too late to stop the second tap of a double tap.
    const isRunningRef = useRef(false);

    const exportFile = async ({filter, format}) => {
        const {extension, mimeType} = EXPORT_FORMATS[format];
        const fileName = `greenpin-dumps-${dayjs().format('YYYY-MM-DD-HHmmss')}.${extension}`;
        const bytes = await fetchExport(client, {filter, format});
        if (navigation.isFocused()) {
            // The file stays in the cache, because the receiving app may read it later.
            const uri = await files.writeTemporaryFile(fileName, bytes);
            await share.shareFile({uri, fileName, mimeType});
        }
    };

    const mutation = useMutation({
        mutationFn: exportFile,
        onSettled: () => {
            isRunningRef.current = false;
        }
    });

    return {
        isExporting: mutation.isPending,
        error: hashKey([mutation.variables]) === hashKey([request]) ? mutation.error : null,
        startExport: () => {
            if (!isRunningRef.current) {
                isRunningRef.current = true;
                mutation.mutate(request);
            }
        }
    };
};
