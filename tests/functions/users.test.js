import { createUser } from '../../functions/users/createUser.js';
import { updateUser } from '../../functions/users/updateUser.js';
import {
  auth,
  callFunction,
  fetchMedia,
  firestore,
  findDocument,
  resetBackend,
  seedUser,
} from '../helpers/backend.js';

const PROFILE = { id: 'ravi', name: 'Ravi Rao', phone: null, role: 'partner', region: '', priceListIds: [] };
const NEW_USER = { ...PROFILE, email: 'Ravi@example.com' };
const context = { auth, firestore };

let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ id: 'admin', role: 'super_admin' });
});

const changeUser = (id, changes) => updateUser(context, { id, expectedVersion: 1, changes });

async function runWithFailure(service, methodName, runOperation) {
  const spy = jest.spyOn(service, methodName).mockRejectedValue(new Error('Injected failure'));
  await expect(runOperation().finally(() => spy.mockRestore())).rejects.toThrow('Injected failure');
}

describe('createUser', () => {
  describe.each([1, 2])('after %i identical calls', (callCount) => {
    beforeEach(async () => {
      for (let index = 0; index < callCount; index += 1) await callFunction('createUser', NEW_USER, admin);
    });

    test('has stored an active User with a lower-case email', async () => {
      expect(await findDocument('User/ravi')).toEqual({
        ...PROFILE,
        id: undefined,
        monthlyTarget: null,
        email: 'ravi@example.com',
        active: true,
        minAuthTime: 0,
        version: 1,
      });
    });

    test('has created an enabled account with no password', async () => {
      expect(await auth.getUser('ravi')).toMatchObject({
        disabled: false,
        passwordHash: undefined,
        customClaims: { role: 'partner', active: true },
      });
    });
  });

  test('undoes no later change when it arrives late', async () => {
    await createUser(context, NEW_USER);
    await changeUser('ravi', { role: 'executive' });

    await createUser(context, NEW_USER);

    expect(await findDocument('User/ravi')).toMatchObject({ role: 'executive', version: 2 });
    expect((await auth.getUser('ravi')).customClaims).toMatchObject({ role: 'executive' });
  });

  test.each([
    [{ email: 'ADMIN@example.com' }, 'Someone already has an account with this email.'],
    [{ id: 'admin' }, 'This user was already created with the email admin@example.com.'],
  ])("refuses another user's %j", async (overrides, userMessage) => {
    await expect(callFunction('createUser', { ...NEW_USER, ...overrides }, admin)).rejects.toMatchObject({
      details: { userMessage },
    });
  });

  test.each([
    { uid: 'ravi', email: 'ravi@example.com' },
    { uid: 'other', email: 'ravi@example.com' },
    { uid: 'ravi', email: 'other@example.com' },
    { uid: 'ravi', email: 'ravi@example.com', disabled: true },
  ])('does not adopt the self-registered account %j', async (account) => {
    await auth.createUser({ ...account, password: 'own-password' });

    await expect(createUser(context, NEW_USER)).rejects.toMatchObject({ code: 'already-exists' });
    expect(await findDocument('User/ravi')).toBeUndefined();
  });

  test.each([
    ['createUser', 'ravi', auth],
    ['runTransaction', 'ravi', firestore],
    ['runTransaction', 'new-form-id', firestore],
    ['setCustomUserClaims', 'ravi', auth],
    ['updateUser', 'ravi', auth],
  ])('completes after %s failed when retried with id %s', async (methodName, id, service) => {
    await runWithFailure(service, methodName, () => createUser(context, NEW_USER));

    await createUser(context, { ...NEW_USER, id });

    expect(await findDocument(`User/${id}`)).toMatchObject({ role: 'partner', active: true });
    expect(await auth.getUser(id)).toMatchObject({ disabled: false, customClaims: { role: 'partner' } });
  });
});

test('updateUser changes the User and the role claim', async () => {
  await seedUser({ id: 'ravi' });

  await callFunction(
    'updateUser',
    { id: 'ravi', expectedVersion: 1, changes: { name: 'Ravi Rao', role: 'partner', priceListIds: [] } },
    admin,
  );

  expect(await findDocument('User/ravi')).toMatchObject({
    name: 'Ravi Rao',
    role: 'partner',
    priceListIds: [],
  });
  expect((await auth.getUser('ravi')).customClaims).toEqual({ role: 'partner', active: true });
});

test.each([
  { active: false, disabled: true },
  { active: true, disabled: false },
])('setUserActive gives a disabled user %j', async ({ active, disabled }) => {
  await seedUser({ id: 'ravi' });
  await callFunction('setUserActive', { id: 'ravi', expectedVersion: 1, active: false }, admin);

  await callFunction('setUserActive', { id: 'ravi', expectedVersion: 2, active }, admin);

  expect(await findDocument('User/ravi')).toMatchObject({ active });
  expect(await auth.getUser('ravi')).toMatchObject({ disabled, customClaims: { active } });
});

describe.each([{ active: false }, { role: 'executive' }])(
  'when Auth fails during the change %j',
  (changes) => {
    const applyChanges = () => changeUser('ravi', changes);
    let user;

    beforeEach(async () => {
      user = await seedUser({ id: 'ravi', role: 'super_admin' });
      await runWithFailure(auth, 'setCustomUserClaims', applyChanges);
    });

    test('access ends', async () => {
      expect((await fetchMedia('attachments/ravi/file-1', user)).status).toBe(401);
    });

    test('a retry updates the claims', async () => {
      await expect(applyChanges()).rejects.toMatchObject({ code: 'aborted' });

      expect((await auth.getUser('ravi')).customClaims).toMatchObject(changes);
    });
  },
);

describe('a change of email', () => {
  const changeEmail = (id, email) =>
    callFunction('updateUser', { id, expectedVersion: 1, changes: { email } }, admin);

  test('reaches the account, replaces its password and ends its sessions', async () => {
    const user = await seedUser({ id: 'ravi' });
    const { passwordHash } = await auth.getUser('ravi');

    await changeEmail('ravi', 'ravi.rao@example.com');

    const account = await auth.getUser('ravi');
    expect(account.email).toBe('ravi.rao@example.com');
    expect(account.passwordHash).not.toBe(passwordHash);
    expect((await fetchMedia('attachments/ravi/file-1', user)).status).toBe(401);
  });

  test("keeps the calling admin's own password", async () => {
    const { passwordHash } = await auth.getUser('admin');

    await changeEmail('admin', 'owner@example.com');

    expect(await auth.getUser('admin')).toMatchObject({ email: 'owner@example.com', passwordHash });
  });

  test.each([
    ['admin@example.com', 'Someone already has an account'],
    ['outsider@example.com', 'the company did not issue'],
    ['Admin@example.com', 'not valid'],
  ])('to %s is refused, and changes nothing', async (email, expectedText) => {
    await Promise.all([seedUser({ id: 'ravi' }), auth.createUser({ email: 'outsider@example.com' })]);

    await expect(changeEmail('ravi', email)).rejects.toMatchObject({
      details: { userMessage: expect.stringContaining(expectedText) },
    });
    expect(await findDocument('User/ravi')).toMatchObject({ email: 'ravi@example.com', version: 1 });
  });
});

describe('the last active super admin', () => {
  test.each([{ active: false }, { role: 'partner' }])('cannot be given %j', async (changes) => {
    await expect(changeUser('admin', changes)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('is not replaced by a user whose promotion failed halfway', async () => {
    await seedUser({ id: 'ravi' });
    await runWithFailure(auth, 'setCustomUserClaims', () => changeUser('ravi', { role: 'super_admin' }));

    await expect(changeUser('admin', { active: false })).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('remains after two concurrent calls', async () => {
    await seedUser({ id: 'ravi', role: 'super_admin' });

    const results = await Promise.allSettled([
      changeUser('admin', { active: false }),
      changeUser('ravi', { role: 'partner' }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a monthly target', () => {
  const TARGET = { amount: '800000.00', currency: 'INR' };
  const setTarget = (user, monthlyTarget) =>
    callFunction('updateUser', { id: user.id, expectedVersion: 1, changes: { monthlyTarget } }, user);

  test('is stored by a super admin', async () => {
    await setTarget(admin, TARGET);

    expect((await findDocument('User/admin')).monthlyTarget).toEqual(TARGET);
  });

  test('cannot be set by a partner for themselves', async () => {
    await expect(setTarget(await seedUser({ role: 'partner' }), TARGET)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each([{ amount: '0.00' }, { amount: 800000 }, { currency: 'ZZZ' }])(
    'is refused with %j',
    async (overrides) => {
      await expect(setTarget(admin, { ...TARGET, ...overrides })).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );
});
