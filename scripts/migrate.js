import { FORMAT_VERSION } from '../domain/common/dataFormat.js';
import { migrateProject } from '../migrations/migrateProject.js';
import { runProjectCommand } from './runProjectCommand.js';

async function runMigration(context, { project }) {
  await migrateProject(context, console.log);
  console.log(`${project} is in format ${FORMAT_VERSION}`);
}

await runProjectCommand({ scriptName: 'migrate' }, runMigration);
