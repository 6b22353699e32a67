import { useDispatch, useSelector } from 'react-redux';
import { saveUserPreferences } from '../store/preferencesSlice.js';
import { useSession } from './useSession.js';

/** areaUnit is the one that the user last measured in on this phone, or the company's until then. */
export function useAreaUnit() {
  const dispatch = useDispatch();
  const { company } = useSession();
  const areaUnit = useSelector((state) => state.preferences.areaUnit) ?? company.areaUnit;

  return { areaUnit, rememberAreaUnit: (unit) => dispatch(saveUserPreferences({ areaUnit: unit })) };
}
