import Share from 'react-native-share';

/** @returns {import('./types').Share} */
export const createShare = () => ({
    shareText: async message => {
        await Share.open({message, failOnCancel: false});
    },
    shareFile: async ({uri, mimeType}) => {
        await Share.open({url: uri, type: mimeType, failOnCancel: false});
    }
});
