/** Looks up operations in openapi.json, and validates bodies against it. */

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openapi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({strict: false, validateSchema: false}));
const validators = new Map();

const OPERATIONS = Object.entries(openapi.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
        ...operation,
        method,
        pattern: new RegExp(`^${path.replace(/{\w+}/g, '([^/]+)')}$`)
    }))
);

export const findOperation = (method, path) =>
    OPERATIONS.find(operation => operation.method === method && operation.pattern.test(path));

// The app would handle a thrown error as a network failure; console.error fails the test.
const validateBody = (name, definition, body) => {
    const schema = definition?.content?.['application/json']?.schema;
    if (!schema) {
        return;
    }
    if (!validators.has(schema)) {
        validators.set(schema, ajv.compile({...schema, components: openapi.components}));
    }
    const validator = validators.get(schema);
    if (!validator(body)) {
        console.error(`${name} violates openapi.json: ${ajv.errorsText(validator.errors)}`);
    }
};

export const validateRequest = ({operationId, requestBody}, body) =>
    validateBody(`${operationId} request`, requestBody, body);

export const validateResponse = ({operationId, responses}, {status, data}) =>
    validateBody(`${operationId} response`, responses[status] ?? responses['4XX'], data);
