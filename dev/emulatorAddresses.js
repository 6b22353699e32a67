// The demo- prefix stops the Firebase CLI from contacting a real project.
export const EMULATOR_PROJECT_ID = 'demo-tilecase';
export const DEV_BASE_PORT = 9400;

/** One set of emulators occupies nine consecutive ports, so dev and test sets can run side by side. */
export function getEmulatorPorts(basePort) {
  return {
    auth: basePort,
    firestore: basePort + 1,
    functions: basePort + 2,
    hub: basePort + 3,
    logging: basePort + 4,
    firestoreWebSocket: basePort + 5,
    inspector: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
  };
}
