import { useLocalSearchParams } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';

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
  renderRouter(
    { index: () => null, magic: Parameters, join: Parameters },
    { linking: { getInitialURL: () => redirectSystemPath({ path: link }) } },
  );
  expect(await screen.findByText(JSON.stringify(parameters))).toBeTruthy();
});
