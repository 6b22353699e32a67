import { renderApp } from './app.js';
import { pressButton, pressTab } from './interactions.js';
import { pickDocuments } from './pickers.js';

/** Opens More → Admin → sectionTitle as a super admin. appOptions go to renderApp. */
export async function openAdminSection(sectionTitle, appOptions) {
  await renderApp({ role: 'super_admin', ...appOptions });
  await pressTab('More');
  await pressButton('Admin');
  await pressButton(sectionTitle);
}

/** Chooses a CSV file that contains lines on the Import screen. */
export function pickCsvFile(lines) {
  const file = { fileName: 'Range.csv', mimeType: 'text/csv', bytes: Buffer.from(lines.join('\n')) };
  return pickDocuments([file], 'Choose a file');
}
