import '@/services/prepare';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { authApi } from '@agency/core/accounts/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { LANGUAGE_KEY } from '@/constants/languages';
import { send } from '@/services/http';
import { i18n } from '@/services/i18n';
import { signIn } from '@/store/account';
import { keepToken } from '@/services/token';
import { store } from '@/store';
import { membershipChosen, signedOut } from '@/store/session';
import { stopStoring } from './support/stop-storing';

const APP = path.join(__dirname, '../app');
const PATIENCE = { timeout: 90_000, interval: 100 };
const visits = JSON.parse(process.env.SCREEN_VISITS);

async function open({ url, token, membershipId }) {
  // Signing in over another session would end that one, which later visits need.
  store.dispatch(signedOut('atStart'));
  await keepToken(null);
  if (token) {
    const account = await send(authApi.getAccount, {}, { token, membershipId: null });
    await signIn({ token, ...account.data.data });
    if (membershipId) store.dispatch(membershipChosen(membershipId));
  }
  // renderRouter would stop the clock, and the backend answers in real time.
  const app = renderRouter(APP, { initialUrl: url });
  jest.useRealTimers();
  await waitFor(() => {
    if (!screen.queryByText(i18n.t('states.crashed')))
      expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(
      Object.values(store.getState().server.queries).filter(({ status }) => status === 'pending'),
    ).toHaveLength(0);
  }, PATIENCE);
  return app;
}

// Russian has four plural forms, all of which come from the polyfill.
beforeAll(() => AsyncStorage.setItem(LANGUAGE_KEY, 'ru'));

beforeEach(() => {
  // Replies come from a real server at their own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest
    .spyOn(console, 'error')
    .mockReset()
    .mockImplementation(() => {});
});

afterAll(stopStoring);

test.each(visits)('$who sees $url', async (visit) => {
  const app = await open(visit);
  for (const trouble of ['states.crashed', 'states.failed', 'states.offline'])
    expect(screen.queryByText(i18n.t(trouble))).toBeNull();
  expect(console.error.mock.calls).toEqual([]);
  expect(app.getPathname()).toBe(visit.url.replace(/\?.*/, ''));
});

test('every route is listed in e2e/screens', () => {
  const routes = readdirSync(APP, { recursive: true })
    .filter((file) => /(?<!_layout|\+not-found)\.tsx$/.test(file))
    .map((file) => `/${file.replaceAll(path.sep, '/').replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);
  const isVisited = (route) =>
    visits.some(({ url }) => new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}(\\?|$)`).test(url));
  // The start screen only redirects.
  expect(routes.filter((route) => !isVisited(route))).toEqual(['/']);
});
