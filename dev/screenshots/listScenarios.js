import { readdir } from 'node:fs/promises';

const SCENARIOS_URL = new URL('scenarios/', import.meta.url);

/** Returns the scenarios whose name matches namePattern. Each file in scenarios/ exports an array of them. */
export async function listScenarios(namePattern) {
  const fileNames = (await readdir(SCENARIOS_URL)).filter((fileName) => fileName.endsWith('.js')).sort();
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, SCENARIOS_URL))));
  const scenarios = modules
    .flatMap(Object.values)
    .flat()
    .filter(({ name }) => namePattern.test(name));
  if (scenarios.length === 0) throw new Error(`No scenario name matches ${namePattern}`);
  return scenarios;
}
