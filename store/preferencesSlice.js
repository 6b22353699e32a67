import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './authSlice.js';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', priceListId: null },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    priceListSelected(state, { payload: priceListId }) {
      state.priceListId = priceListId;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userChanged, (state) => {
      state.priceListId = null;
    });
  },
});

export const { appearanceChanged, priceListSelected } = preferencesSlice.actions;

export function saveAppearance(appearance) {
  return (dispatch, getState, services) => {
    dispatch(appearanceChanged(appearance));
    return services.preferences.saveAppearance(appearance).catch(services.reportError);
  };
}
