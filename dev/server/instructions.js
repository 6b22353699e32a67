import { ROLE_LABELS } from '../../domain/company/roles.js';
import { EXPO_PORT, PREVIEW_URL } from './expoServer.js';

export function formatInstructions({ host, isLanEnabled, logins }) {
  const phoneInstruction = isLanEnabled
    ? `open exp://${host}:${EXPO_PORT} in Expo Go (an iPhone needs a sign-in: see dev/README.md)`
    : 'restart with `npm run dev -- --lan`';

  return [
    '',
    `  Browser preview: ${PREVIEW_URL}`,
    `  On a phone:      ${phoneInstruction}`,
    '',
    '  Test logins (email, password):',
    ...logins.map(
      ({ role, email, password }) => `  ${ROLE_LABELS[role].padEnd(17)}${email.padEnd(29)}${password}`,
    ),
    '',
    '  Press Ctrl-C to stop.',
    '',
  ].join('\n');
}
