import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    serverReached: () => ({ isOnline: true }),
    serverLost: () => ({ isOnline: false }),
  },
});

export const { serverReached, serverLost } = connectionSlice.actions;
