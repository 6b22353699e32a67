import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorAddresses.js';
import { updateUser } from '../../functions/users/updateUser.js';
import { auth, firestore, findDocument, resetBackend, seedUser } from '../helpers/backend.js';
import { ADMIN_SDK_VARIABLES } from '../helpers/testEnvironment.js';

function runCreateFirstAdmin({ email, name }) {
  return promisify(execFile)(
    process.execPath,
    ['scripts/createFirstAdmin.js', '--project', EMULATOR_PROJECT_ID, '--email', email, '--name', name],
    { env: ADMIN_SDK_VARIABLES },
  );
}

beforeEach(resetBackend);

test('admin:create adds an active super admin to an empty project', async () => {
  await runCreateFirstAdmin({ email: 'Meera@Example.com', name: 'Meera Shah' });

  const account = await auth.getUserByEmail('meera@example.com');
  expect(account).toMatchObject({ disabled: false, customClaims: { role: 'super_admin', active: true } });
  expect(await findDocument(`User/${account.uid}`)).toMatchObject({
    name: 'Meera Shah',
    email: 'meera@example.com',
    role: 'super_admin',
    active: true,
  });
});

test('admin:create records the current format in an empty project', async () => {
  await runCreateFirstAdmin({ email: 'meera@example.com', name: 'Meera Shah' });

  expect(await findDocument('Metadata/format')).toEqual({ version: 2 });
});

test('admin:create refuses a project that is not migrated', async () => {
  await seedUser();
  await firestore.doc('Metadata/format').delete();

  await expect(runCreateFirstAdmin({ email: 'meera@example.com', name: 'Meera Shah' })).rejects.toThrow(
    'Stored format 1 is not FORMAT_VERSION 2',
  );
});

test('admin:create prints the link that sets the password', async () => {
  const { stdout } = await runCreateFirstAdmin({ email: 'meera@example.com', name: 'Meera Shah' });

  expect(stdout).toMatch(/^http\S+mode=resetPassword\S+oobCode=\S+$/m);
});

test('admin:create enables its account again if it was disabled', async () => {
  const options = { email: 'meera@example.com', name: 'Meera Shah' };
  await runCreateFirstAdmin(options);
  const { uid } = await auth.getUserByEmail(options.email);
  await seedUser({ role: 'super_admin' });
  await updateUser({ auth, firestore }, { id: uid, expectedVersion: 1, changes: { active: false } });

  await runCreateFirstAdmin(options);

  expect(await auth.getUser(uid)).toMatchObject({ disabled: false, customClaims: { active: true } });
});
