import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './authSlice.js';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isOffline: false },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
      if (!hasNetwork) state.isOffline = true;
    },
    backendLost(state) {
      state.isOffline = true;
    },
    backendReached(state) {
      // NetInfo can miss the network's return while the app is in the background.
      state.hasNetwork = true;
      state.isOffline = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userChanged, (state) => {
      state.isOffline = !state.hasNetwork;
    });
  },
});

export const { networkChanged, backendLost, backendReached } = connectionSlice.actions;
