import {createApiClient} from '../../api/client';
import {fetchExport} from '../../api/exports';
import {createHttpError} from '../../dev/fakes/simulateNetwork';

const fetchRefusedExport = (status, body) => {
    const data = new TextEncoder().encode(body).buffer;
    const client = createApiClient({
        httpAdapter: config => Promise.reject(createHttpError(config, {status, data})),
        session: {getToken: () => null}
    });
    return fetchExport(client, {filter: {status: 'all', types: [], sizes: []}, format: 'csv'});
};

it('reads the error code from a body of bytes', async () => {
    const body = JSON.stringify({code: 'export_too_large', message: 'row count ≥ 10001'});

    await expect(fetchRefusedExport(422, body)).rejects.toMatchObject({code: 'export_too_large'});
});

it("treats a proxy's error page as an unexpected error", async () => {
    const body = '<h1>Bad Gateway</h1>';

    await expect(fetchRefusedExport(502, body)).rejects.toMatchObject({code: 'unexpected'});
});
