export function createDashboardService({ callFunction }) {
  return {
    getPipelineFigures: (options) => callFunction('pipelineFigures', options),
    getSalesFigures: (fy) => callFunction('salesFigures', { fy }),
  };
}
