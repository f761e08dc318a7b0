// Stands in for the native half of React Native's XMLHttpRequest. Like RCTNetworking.mm and NetworkingModule.kt,
// it sends each part of a form under the headers that JavaScript made, and reads a file from its `uri`.
const { EventEmitter } = require('node:events');
const { readFileSync } = require('node:fs');
const { request } = require('node:http');
const { text } = require('node:stream/consumers');
const { fileURLToPath } = require('node:url');
const convertRequestBody = require('react-native/Libraries/Network/convertRequestBody').default;

const BOUNDARY = 'native-boundary';
const events = new EventEmitter();
let requests = 0;

function multipart(parts) {
  const chunks = parts.flatMap(({ headers, uri }) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    readFileSync(fileURLToPath(uri)),
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

function sendRequest(method, _name, url, headers, data, _type, _incremental, _timeout, onStart) {
  const id = ++requests;
  onStart(id);
  const { formData, string } = convertRequestBody(data) ?? {};
  const type = formData && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
  request(url, { method, headers: { ...headers, ...type }, agent: false }, async (response) => {
    events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
    events.emit('didReceiveNetworkData', [id, await text(response)]);
    events.emit('didCompleteNetworkResponse', [id, '', false]);
  }).end(formData ? multipart(formData) : string);
}

function addListener(event, listener) {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
}

module.exports = { __esModule: true, default: { sendRequest, addListener } };
