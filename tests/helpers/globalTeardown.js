export default async function stopEmulators() {
  await Promise.all(globalThis.testEmulatorSets.map((emulatorSet) => emulatorSet.stop()));
}
