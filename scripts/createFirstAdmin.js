import { hash } from 'node:crypto';
import { buildTextSchema, emailSchema } from '../domain/common/fields.js';
import { findRecord } from '../functions/records.js';
import { createUser } from '../functions/users/createUser.js';
import { runProjectCommand } from './runProjectCommand.js';

async function createFirstAdmin(context, options) {
  const email = await emailSchema.validate(options.email);
  const name = await buildTextSchema().validate(options.name);
  // The ID derives from email, so a rerun after a partial failure completes the same account.
  const id = hash('sha256', email).slice(0, 20);
  const { phone = null, region = '', priceListIds = [] } = (await findRecord(context, 'User', id)) ?? {};
  await createUser(context, {
    id,
    name,
    email,
    phone,
    role: 'super_admin',
    region,
    priceListIds,
    active: true,
  });

  const passwordLink = await context.auth.generatePasswordResetLink(email);
  console.log(`${email} is a super admin of ${options.project}. Set the password at:\n${passwordLink}`);
}

await runProjectCommand({ scriptName: 'admin:create', optionNames: ['email', 'name'] }, createFirstAdmin);
