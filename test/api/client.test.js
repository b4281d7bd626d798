import {createApiClient} from '../../api/client';

const requestWithResponse = response => {
    const client = createApiClient({
        httpAdapter: async config => ({...response, headers: {}, config}),
        session: {getToken: () => null}
    });
    return client.get('/badges');
};

it.each([
    ["a proxy's page", '<h1>Back soon</h1>'],
    ['truncated JSON', '{"items":[{"co']
])('treats a 200 with %s as a network error', async (_, data) => {
    await expect(requestWithResponse({status: 200, data})).rejects.toMatchObject({code: 'network'});
});

it('accepts a 204 without a body', async () => {
    await expect(requestWithResponse({status: 204, data: ''})).resolves.toMatchObject({
        status: 204
    });
});
