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
