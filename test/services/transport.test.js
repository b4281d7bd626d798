import {serveRequests} from '../native/support/networking';
import {NativeModules} from 'react-native';
import {uploadPhoto} from '../../api/actions';
import {createApiClient} from '../../api/client';
import {createTransport} from '../../services/transport';

const PART = {uri: 'file:///photos/a.jpg', name: 'a.jpg', type: 'image/jpeg'};

const sendPhoto = async (response = {status: 201, data: '{}'}) => {
    const requests = serveRequests(() => response);
    const client = createApiClient({
        apiUrl: 'https://api.greenpin.test',
        httpAdapter: createTransport().httpAdapter,
        installId: 'install-id',
        session: {getToken: () => 'session-token'}
    });
    await uploadPhoto(client, {part: PART, token: null});
    return requests[0];
};

it('passes a photo to the native layer as a file part', async () => {
    const {data} = await sendPhoto();

    expect(data.formData).toMatchObject([
        {
            uri: PART.uri,
            headers: {
                'content-disposition': 'form-data; name="file"; filename="a.jpg"',
                'content-type': 'image/jpeg'
            }
        }
    ]);
});

it("leaves an upload's Content-Type to the native layer, which adds the boundary", async () => {
    expect((await sendPhoto()).headers).not.toHaveProperty('content-type');
});

it('sends no Authorization header for a token of null', async () => {
    expect(Object.keys((await sendPhoto()).headers)).toEqual(['accept', 'x-install-id']);
});

it('passes the upload timeout in milliseconds', async () => {
    expect((await sendPhoto()).timeout).toBe(120_000);
});

it("rejects with the server's error code", async () => {
    const response = {status: 413, data: '{"code": "too_large"}'};

    await expect(sendPhoto(response)).rejects.toMatchObject({status: 413, code: 'too_large'});
});

it("opens a WebSocket through React Native's module", () => {
    createTransport().openWebSocket('wss://api.greenpin.test/live');

    expect(NativeModules.WebSocketModule.connect.mock.lastCall[0]).toBe(
        'wss://api.greenpin.test/live'
    );
});
