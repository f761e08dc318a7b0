import NetInfo from '@react-native-community/netinfo';

// By default NetInfo asks Google every minute whether the internet is there. Our own calls tell us.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports when the device gains or loses its network. Returns the way to stop. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
