export function createDashboardService({ callFunction }) {
  return {
    getPipelineFigures: (options) => callFunction('pipelineFigures', options),
    exportFigures: (options) => callFunction('exportFigures', options, { isLongRunning: true }),
    getSalesFigures: (fy) => callFunction('salesFigures', { fy }),
  };
}
