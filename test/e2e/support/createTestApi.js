import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import axios from 'axios';
import testLogins from '../../../dev/testLogins.json';

export const PASSWORD = 'correct horse';

/** Arranges and inspects data on the real server. session is {token, user}, or undefined. */
export const createTestApi = baseURL => {
    const sendRequest = async (method, url, {session, ...options} = {}) => {
        const headers = {
            'X-Install-Id': randomUUID(),
            Authorization: session && `Bearer ${session.token}`
        };
        return (await axios({baseURL, method, url, headers, proxy: false, ...options})).data;
    };

    const submitAction = async ({picture, ...fields}, session) => {
        const form = new FormData();
        form.append('file', new Blob([await readFile(`dev/pictures/${picture}.jpg`)]));
        const {storageKey} = await sendRequest('post', '/photos', {session, data: form});
        const photos = [{storageKey, takenAt: new Date().toISOString()}];
        const data = {localId: randomUUID(), anonymous: false, photos, ...fields};
        return sendRequest('post', '/actions', {session, data});
    };

    const createAccount = (displayName = 'Jana') => {
        const email = `${randomUUID().slice(0, 8)}@example.org`;
        const data = {email, password: PASSWORD, displayName, locale: 'en'};
        return sendRequest('post', '/auth/signup', {data});
    };

    return {
        sendRequest,
        createAccount,
        /** name is the part before the @ of an address in dev/testLogins.json. */
        signInAs: name => {
            const {email, password} = testLogins.find(login => login.email.startsWith(`${name}@`));
            return sendRequest('post', '/auth/login', {data: {email, password}});
        },
        /** Without a session, a new account reports it. */
        reportDump: async (fields, session) =>
            submitAction(
                {kind: 'create', picture: 'bags', size: 'bag', types: ['plastic'], ...fields},
                session ?? (await createAccount())
            ),
        cleanDump: async (dumpId, session) =>
            submitAction(
                {kind: 'clean', picture: 'cleaned', dumpId},
                session ?? (await createAccount())
            ),
        getDump: dumpId => sendRequest('get', `/dumps/${dumpId}`),
        listDumpsAt: async ({lat, lng}) =>
            (await sendRequest('post', '/dumps/check', {params: {lat, lng}})).items,

        findDemoDump: async placeName => {
            const {features} = await sendRequest('get', '/export.geojson');
            const feature = features.find(({properties}) => properties.place_name === placeName);
            return sendRequest('get', `/dumps/${feature.properties.id}`);
        }
    };
};
