import {useNavigation} from '@react-navigation/native';
import {hashKey, useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useApiClient} from '../../../api/client';
import {EXPORT_FORMATS, fetchExport} from '../../../api/exports';
import {useExclusiveCallback, useServices} from '../../../hooks';

/**
 * Downloads the file and opens the share sheet. error is null once request has changed.
 *
 * @param {Parameters<typeof fetchExport>[1]} request
 */
export const useFileExport = request => {
    const client = useApiClient();
    const navigation = useNavigation();
    const {files, share} = useServices();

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

    const mutation = useMutation({mutationFn: exportFile});
    // mutation.error reports the rejection.
    const startExport = useExclusiveCallback(() => mutation.mutateAsync(request).catch(() => {}));

    return {
        isExporting: mutation.isPending,
        error: hashKey([mutation.variables]) === hashKey([request]) ? mutation.error : null,
        startExport
    };
};
