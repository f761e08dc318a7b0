import { useLocalSearchParams } from 'expo-router';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';

function Fragment() {
  return <Text>{useLocalSearchParams()['#']}</Text>;
}

/** What the router makes of a link that the phone hands it. */
const pathOf = (link) => `/${extractExpoPathFromURL([], redirectSystemPath({ path: link }))}`;

test.each([
  'liveagency://magic#token=a-b_c',
  'liveagency:///magic#token=a-b_c',
  'exp://127.0.0.1:8081/--/magic#token=a-b_c',
  'https://agency.example/magic#token=a-b_c',
])('%s reaches its screen with its token', (link) => {
  renderRouter({ index: () => null, magic: Fragment }, { initialUrl: pathOf(link) });
  expect(screen.getByText('token=a-b_c')).toBeTruthy();
});

test('a link without a fragment is left to the router', () => {
  expect(pathOf('liveagency://join?code=ABCD2345')).toBe('/join?code=ABCD2345');
});
