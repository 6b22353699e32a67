import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './authSlice.js';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', areaUnit: null, priceListId: null },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    areaUnitChanged(state, { payload: areaUnit }) {
      state.areaUnit = areaUnit;
    },
    priceListSelected(state, { payload: priceListId }) {
      state.priceListId = priceListId;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userChanged, (state) => {
      state.areaUnit = null;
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

export function restoreAreaUnit(userId) {
  return async (dispatch, getState, services) => {
    dispatch(preferencesSlice.actions.areaUnitChanged(await services.preferences.findAreaUnit(userId)));
  };
}

export function saveAreaUnit(areaUnit) {
  return (dispatch, getState, services) => {
    dispatch(preferencesSlice.actions.areaUnitChanged(areaUnit));
    return services.preferences.saveAreaUnit(getState().auth.userId, areaUnit).catch(services.reportError);
  };
}
