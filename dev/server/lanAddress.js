import os from 'node:os';

/** Returns the address at which a phone reaches this computer. Expo's own variable overrides it. */
export function getLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address;
  if (!address) {
    throw new Error(
      '--lan needs an IPv4 address. Connect to a network or set REACT_NATIVE_PACKAGER_HOSTNAME.',
    );
  }
  return address;
}
