import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How many writes wait for the server's answer, and how many forms hold text that was not sent. */
const initialState = { writes: 0, forms: 0 };
type Kind = PayloadAction<keyof typeof initialState>;

const slice = createSlice({
  name: 'unsaved',
  initialState,
  reducers: {
    unsavedBegan: (counts, { payload }: Kind) => void counts[payload]++,
    unsavedEnded: (counts, { payload }: Kind) => void counts[payload]--,
  },
});

export const unsavedReducer = slice.reducer;
export const { unsavedBegan, unsavedEnded } = slice.actions;
