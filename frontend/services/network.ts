import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server';

// By default NetInfo asks Google whether the internet is there.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityTest: async (response) => response.status === 200,
});

/** Reports when the device gains or loses its network. Returns the way to stop. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
