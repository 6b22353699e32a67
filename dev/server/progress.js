export function logProgress(message) {
  console.log(`[${process.uptime().toFixed(0).padStart(3)} s] ${message}`);
}
