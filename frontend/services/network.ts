import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server';

// By default NetInfo asks Google whether the internet is there.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  // A server with a full disk answers 507, and can still be read.
  reachabilityTest: async (response) => [200, 507].includes(response.status),
});

/** Reports when the device gains or loses its network. Returns the way to stop. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
