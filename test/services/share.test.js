import {nativeModules} from '../native/support/nativeModules';
import {createShare} from '../../services/share';

const FILE = {uri: 'file:///cache/dumps.csv', fileName: 'dumps.csv', mimeType: 'text/csv'};

const shareModule = nativeModules.RNShare;
const share = createShare();

it('shares text as the message', async () => {
    await share.shareText('48.1, 17.2');

    expect(shareModule.open.mock.lastCall[0]).toMatchObject({message: '48.1, 17.2'});
});

it('shares a file by URI and MIME type', async () => {
    await share.shareFile(FILE);

    expect(shareModule.open.mock.lastCall[0]).toMatchObject({urls: [FILE.uri], type: 'text/csv'});
});

it.each([
    ['shareText', 'text'],
    ['shareFile', FILE]
])('resolves %s when the user cancels', async (method, content) => {
    shareModule.open.mockResolvedValue({success: false});

    await expect(share[method](content)).resolves.toBeUndefined();
});
