import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME } from '../requests/runtimeOptions.js';
import { calendarPeriodSchema, currencySchema } from '../requests/schemas.js';
import { getPipelineFigures } from './getPipelineFigures.js';

const PIPELINE_FIELDS = { currency: currencySchema, period: calendarPeriodSchema };

export function createPipelineFunctions(services) {
  return { pipelineFigures: createCallable(services, getPipelineFigures, PIPELINE_FIELDS, DEFAULT_RUNTIME) };
}
