import { selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

export const scenarios = [
  buildScenario('export--quotes', (page) => selectTab(page, 'Quotes'), 'Export'),
  buildScenario('export--leads', (page) => selectTab(page, 'CRM'), 'Import or export', 'Export leads'),
];
