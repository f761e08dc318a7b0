import { useLocalSearchParams } from 'expo-router';

/** An e-mailed token travels in the fragment, which browsers send to no server and no log. */
export function useLinkToken(): string | null {
  return new URLSearchParams(useLocalSearchParams<{ '#'?: string }>()['#']).get('token');
}
