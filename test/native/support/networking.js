/** Installs React Native's own networking classes. Import it before axios. */

import {DeviceEventEmitter, NativeModules} from 'react-native';
/* eslint-disable @react-native/no-deep-imports -- A phone has them as globals; Jest does not. */
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import WebSocket from 'react-native/Libraries/WebSocket/WebSocket';

Object.assign(global, {FormData, WebSocket, XMLHttpRequest});

/** Answers the native Networking module's requests with handleRequest's {status, data}. */
export const serveRequests = handleRequest => {
    const requests = [];
    NativeModules.Networking.sendRequest.mockImplementation(async (request, reportRequestId) => {
        const requestId = requests.push(request);
        reportRequestId(requestId);
        const {status, data} = await handleRequest(request);
        DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, {}, request.url]);
        DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, data]);
        DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
    });
    return requests;
};
