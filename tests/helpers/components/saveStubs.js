import { act } from '@testing-library/react-native';

export const buildSavedRecord = ({ id, record, values }) => ({
  ...record,
  ...values,
  id,
  version: (record?.version ?? 0) + 1,
});
export const createSaveStub = () => jest.fn(async (change) => buildSavedRecord(change));

/** Makes the next call of stub wait. Returns finishCall(), which lets it resolve with buildResult(argument). */
export function holdNextCall(stub, buildResult) {
  let releaseCall;
  const releasePromise = new Promise((resolve) => (releaseCall = resolve));
  stub.mockImplementationOnce((argument) => releasePromise.then(() => buildResult(argument)));
  return () => act(async () => releaseCall());
}
