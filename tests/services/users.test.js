import { fetchMedia, findDocument, openPhone, seedCompany, seedUser } from '../helpers/services/index.js';

let admin;
let adminPhone;

beforeEach(async () => {
  admin = await seedCompany({ role: 'super_admin' });
  adminPhone = await openPhone(admin);
});

test('a stale edit of a demoted super admin’s phone keeps the new role', async () => {
  const record = await seedUser({ id: 'user-2', role: 'super_admin' });
  const otherPhone = await openPhone(admin);
  await otherPhone.runMutation('saveUser', { id: 'user-2', record, values: { role: 'executive' } }).unwrap();

  const values = { role: 'super_admin', phone: '+919000000002' };
  await adminPhone.runMutation('saveUser', { id: 'user-2', record, values }).unwrap();

  expect(await findDocument('User/user-2')).toMatchObject({ role: 'executive', phone: '+919000000002' });
});

test('a new user’s form that is corrected after an unconfirmed save updates that user', async () => {
  const values = { name: 'Ravi', email: 'ravi@example.com', phone: null, region: '', priceListIds: [] };
  const saveWithRole = (role) =>
    adminPhone.runMutation('saveUser', { id: 'ravi', record: null, values: { ...values, role } });
  const firstSavePromise = saveWithRole('partner');
  const exchange = await adminPhone.proxy.interceptRequest(/createUser/);
  adminPhone.proxy.setReachable(false);
  await Promise.all([exchange.dropResponse(), firstSavePromise]);
  adminPhone.proxy.setReachable(true);

  await saveWithRole('executive').unwrap();

  expect(await findDocument('User/ravi')).toMatchObject({ role: 'executive', version: 2 });
});

describe('after a user is disabled and enabled again', () => {
  let user;
  let idlePhone;

  beforeEach(async () => {
    user = await seedUser({ id: 'user-2' });
    idlePhone = await openPhone(user);
    const record = await adminPhone.runMutation('setUserActive', { record: user, active: false }).unwrap();
    await adminPhone.runMutation('setUserActive', { record, active: true }).unwrap();
  });

  test('their idle phone is signed out at its next call', async () => {
    await idlePhone.runQuery('getSession');

    expect(idlePhone.store.getState().auth).toMatchObject({ userId: null, wasRevoked: true });
  });

  test('functions refuse their earlier ID token', async () => {
    expect((await fetchMedia('attachments/user-2/file-1', user)).status).toBe(401);
  });

  test('they can sign in again at once', async () => {
    const phone = await openPhone(user);

    expect(await phone.runQuery('getSession').unwrap()).toMatchObject({ user: { id: 'user-2' } });
  });
});
