import * as SecureStore from 'expo-secure-store';

/** The present session's token, or those of sessions that the server has yet to be told to end. */
export type TokenKey = 'session-token' | 'ended-tokens';

export function readToken(key: TokenKey = 'session-token'): Promise<string | null> {
  return SecureStore.getItemAsync(key);
}

export function keepToken(token: string | null, key: TokenKey = 'session-token'): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, token);
}
