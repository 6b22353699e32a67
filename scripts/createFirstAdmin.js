import { hash } from 'node:crypto';
import { pickChanges } from '../domain/common/changes.js';
import { FORMAT_VERSION } from '../domain/common/dataFormat.js';
import { buildTextSchema, emailSchema } from '../domain/common/fields.js';
import { createUser } from '../functions/users/createUser.js';
import { updateUser } from '../functions/users/updateUser.js';
import { getStoredFormatVersion, writeFormatVersion } from '../migrations/formatVersion.js';
import { runProjectCommand } from './runProjectCommand.js';

async function initializeFormat(context) {
  const storedVersion = await getStoredFormatVersion(context);
  if (storedVersion !== FORMAT_VERSION) {
    throw new Error(
      `Stored format ${storedVersion} is not FORMAT_VERSION ${FORMAT_VERSION}; run npm run migrate first`,
    );
  }
  await writeFormatVersion(context);
}

async function createFirstAdmin(context, options) {
  const email = await emailSchema.validate(options.email);
  const name = await buildTextSchema().validate(options.name);
  await initializeFormat(context);
  // The ID derives from email, so a rerun completes or restores the same account.
  const id = hash('sha256', email).slice(0, 20);
  const role = 'super_admin';
  const user = await createUser(context, {
    id,
    name,
    email,
    role,
    phone: null,
    region: '',
    priceListIds: [],
  });
  const changes = pickChanges(user, { name, role, active: true });
  if (Object.keys(changes).length > 0) {
    await updateUser(context, { id, expectedVersion: user.version, changes });
  }

  const passwordLink = await context.auth.generatePasswordResetLink(email);
  console.log(`${email} is a super admin of ${options.project}. Set the password at:\n${passwordLink}`);
}

await runProjectCommand({ scriptName: 'admin:create', optionNames: ['email', 'name'] }, createFirstAdmin);
