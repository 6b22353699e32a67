export function createDashboardService({ callFunction }) {
  return { getSalesFigures: (fy) => callFunction('salesFigures', { fy }) };
}
