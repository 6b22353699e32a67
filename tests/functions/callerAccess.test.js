import { createAdminFunctions } from '../../functions/createAdminFunctions.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { callFunction, fetchMedia, mediaStore, resetBackend, seedUser } from '../helpers/backend.js';

const NON_CALLABLE_NAMES = ['recordSentQuote', 'refitSearchIndex', 'serveMedia'];
const CALLABLE_NAMES = Object.keys(createFunctions({ mediaStore })).filter(
  (name) => !NON_CALLABLE_NAMES.includes(name),
);
const ADMIN_CALLABLE_NAMES = Object.keys(createAdminFunctions({}));

const callers = {};

beforeAll(async () => {
  await resetBackend();
  for (const id of ['admin', 'disabled', 'demoted'])
    callers[id] = await seedUser({ id, role: 'super_admin' });
  for (const role of ['executive', 'partner']) callers[role] = await seedUser({ id: role, role });
  await callFunction('setUserActive', { id: 'disabled', active: false }, callers.admin);
  const demotion = {
    id: 'demoted',
    name: 'Ravi',
    phone: null,
    role: 'partner',
    region: '',
    priceListIds: [],
  };
  await callFunction('updateUser', demotion, callers.admin);
});

test.each(CALLABLE_NAMES)(
  '%s accepts the token of an active super admin and validates the data',
  async (name) => {
    await expect(callFunction(name, {}, callers.admin)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { userMessage: expect.any(String) },
    });
  },
);

describe.each(['executive', 'partner'])('a caller with role %s', (role) => {
  test.each(ADMIN_CALLABLE_NAMES)('is refused by %s', async (name) => {
    await expect(callFunction(name, {}, callers[role])).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe.each(['disabled', 'demoted'])("a %s user's old token", (callerId) => {
  test.each(CALLABLE_NAMES)('is refused by %s', async (name) => {
    await expect(callFunction(name, {}, callers[callerId])).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test.each(['GET', 'PUT', 'DELETE'])('is refused by serveMedia for %s', async (method) => {
    const response = await fetchMedia(`attachments/${callerId}/file-1`, callers[callerId], method);

    expect(response.status).toBe(401);
  });
});
