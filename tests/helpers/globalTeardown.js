export default async function stopEmulators() {
  await globalThis.testEmulators?.stop();
}
