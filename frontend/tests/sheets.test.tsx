import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Sheet } from '@/components/ui';
import '@/services/prepare';
import '@/services/i18n';
import { store } from '@/store';
import { stopStoring } from './support/stop-storing';

const sheet = (title) => (
  <Provider store={store}>
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Sheet key={title} title={title} onClose={() => undefined} />
    </SafeAreaInsetsContext>
  </Provider>
);

beforeAll(stopStoring);

test('a sheet rotates, and on iOS one that replaces another waits until that has gone', async () => {
  jest.useFakeTimers();
  const modal = () => screen.UNSAFE_getByType(Modal).props;
  const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
  render(sheet('First'));
  await wait(1);
  expect(modal()).toMatchObject({
    visible: true,
    supportedOrientations: expect.arrayContaining(['landscape']),
  });

  screen.rerender(sheet('Second'));
  await wait(1);
  expect(modal().visible).toBe(Platform.OS !== 'ios');
  await wait(1_000);
  expect(modal().visible).toBe(true);
});
