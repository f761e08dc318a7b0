import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { api } from '@agency/core/api';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// The app's own calls, through axios and React Native's FormData and XMLHttpRequest, to the real backend.

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('./support/native-networking'),
);
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeRequest });
// axios looks for XMLHttpRequest when it is loaded.
const { send } = jest.requireActual('@/services/http');

const folder = mkdtempSync(path.join(tmpdir(), 'agency-upload-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** As the document picker gives it: the portal's name, and a copy in the app's cache. */
function picked(name, diamonds) {
  const copy = path.join(folder, `${diamonds}.csv`);
  writeFileSync(copy, `Data period,Creator's username,Diamonds\n2027-04-01 ~ 2027-04-09,ana,${diamonds}`);
  return { name, uri: pathToFileURL(copy).href, mimeType: 'text/csv' };
}

test('a file sent from a phone keeps its name, and with it the time that its figures were taken', async () => {
  let token = null;
  async function call(name, input = {}) {
    const outcome = await send(api[name], input, { token, membershipId: null });
    expect(outcome.error).toBeUndefined();
    return outcome.data.data;
  }
  async function upload(file) {
    const { id, files } = await call('previewImport', { files: [file] });
    expect(files).toMatchObject([{ name: file.name }]);
    await call('applyImport', { params: { id } });
  }
  const email = `${path.basename(folder)}@example.com`;
  ({ token } = await call('register', {
    body: { email, password: 'correct horse battery', displayName: 'Owner' },
  }));
  await call('createAgency', { body: { name: 'Phone Agency', country: 'GB', timeZone: 'UTC' } });
  await call('verifySubscription', { body: { store: 'local', receipt: `1:${email}` } });

  await upload(picked('Données créateur 2027_04_09 21_30 UTC+0.csv', 9_000));
  await upload(picked('Données créateur 2027_04_09 09_15 UTC+0.csv', 8_100));
  expect((await call('listCreators')).creators).toMatchObject([
    { diamonds: 9_000, figuresThrough: '2027-04-09', finishedThrough: '2027-04-08' },
  ]);
});
