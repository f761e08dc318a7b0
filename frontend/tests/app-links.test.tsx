import { getLinkingURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Text } from 'react-native';
import * as nativeIntent from '@/app/+native-intent';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

function Parameters() {
  return <Text>{JSON.stringify(useLocalSearchParams())}</Text>;
}

test.each([
  ['liveagency://magic#token=a-b_c', { '#': 'token=a-b_c' }],
  ['liveagency:///magic#token=a-b_c', { '#': 'token=a-b_c' }],
  ['exp://127.0.0.1:8081/--/magic#token=a-b_c', { '#': 'token=a-b_c' }],
  ['https://agency.example/magic#token=a-b_c', { '#': 'token=a-b_c' }],
  ['liveagency://join?code=ABCD2345', { code: 'ABCD2345' }],
])('%s reaches its screen whole', async (link, parameters) => {
  // The router asks the first on iOS, and the second on Android.
  getLinkingURL.mockReturnValue(link);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  renderRouter(
    { '+native-intent': nativeIntent, index: () => null, magic: Parameters, join: Parameters },
    { initialUrl: null },
  );
  expect(await screen.findByText(JSON.stringify(parameters))).toBeTruthy();
});
