// The native side of React Native's XMLHttpRequest and of expo/fetch, on Node's fetch.
import {Buffer} from 'node:buffer';
import {openAsBlob} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {runInThisContext} from 'node:vm';
import {DeviceEventEmitter} from 'react-native';

// jest-expo replaces `fetch` and `FormData` inside the test's context.
const nodeGlobals = runInThisContext('globalThis');

let lastRequestId = 0;

const createBody = async data => {
  if (!data?.getParts) {
    return data;
  }
  const form = new nodeGlobals.FormData();
  for (const {fieldName, uri, name, type} of data.getParts()) {
    form.set(fieldName, await openAsBlob(fileURLToPath(uri), {type}), name);
  }
  return form;
};

const emitResponse = async (requestId, response, responseType) => {
  const body = Buffer.from(await response.arrayBuffer());
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    requestId,
    response.status,
    Object.fromEntries(response.headers),
    response.url,
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [
    requestId,
    body.toString(responseType === 'base64' ? 'base64' : 'utf8'),
  ]);
};

/** Tests clear `isConnected` to make every request fail. */
export const network = {isConnected: true};

export const fakeFetch = async (url, options) => {
  if (!network.isConnected) {
    throw new TypeError('Network request failed');
  }
  return nodeGlobals.fetch(url, options);
};

export const fakeNetworking = {
  addListener: (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener),

  sendRequest: async (
    method,
    trackingName,
    url,
    headers,
    data,
    responseType,
    isIncremental,
    timeoutMs,
    onRequestId,
  ) => {
    lastRequestId += 1;
    const requestId = lastRequestId;
    onRequestId(requestId);
    let errorMessage = null;
    try {
      const body = await createBody(data);
      const response = await fakeFetch(url, {method, headers, body});
      await emitResponse(requestId, response, responseType);
    } catch (error) {
      errorMessage = error.message;
    }
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [
      requestId,
      errorMessage,
    ]);
  },

  // XMLHttpRequest ignores the events of a request that it has aborted.
  abortRequest: () => {},
};
