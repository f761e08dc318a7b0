import { account } from '@agency/core/accounts/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type PersistedState } from 'redux-persist';
import { z } from 'zod';
import { keepToken } from '@/services/token';
import { outboxReducer } from './outbox';
import { reads } from './reads';
import { repliesReducer, type Replies } from './replies';
import { replyStorage } from './reply-storage';
import { membershipChosen, sessionReducer, signedIn, signedOut, viewedAs } from './session';

const storedSession = z.object({
  account: account.nullable(),
  membershipId: z.string().nullable(),
  pendingLink: z.string().nullable(),
});

const session = persistReducer(
  {
    key: 'session',
    storage: AsyncStorage,
    whitelist: storedSession.keyof().options,
    timeout: 0,
    migrate: async (stored) => storedSession.safeParse(stored).data as PersistedState,
  },
  sessionReducer,
);

// redux-persist's types omit `deserialize`. The storage packs and validates for itself.
const replyConfig: PersistConfig<Replies> & { deserialize: false } = {
  key: 'replies',
  storage: replyStorage,
  serialize: false,
  deserialize: false,
  throttle: 200,
  timeout: 0,
};

const replies = persistReducer(replyConfig, repliesReducer);

const listener = createListenerMiddleware();

export const store = configureStore({
  reducer: {
    session,
    outbox: outboxReducer,
    replies,
    reads: reads.reducer,
  },
  // Both checks walk the whole state on every action, rosters included.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(
      listener.middleware,
      reads.middleware,
    ),
});

export type RootState = ReturnType<typeof store.getState>;

export const persistor = persistStore(store);

export const restored = new Promise<void>((resolve) => {
  persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
});

listener.startListening({
  matcher: isAnyOf(signedIn, signedOut, membershipChosen, viewedAs),
  effect: () => void store.dispatch(reads.util.invalidateTags(['call'])),
});

listener.startListening({
  actionCreator: signedOut,
  effect: async () => {
    await Promise.all([persistor.flush(), keepToken(null)]);
  },
});
