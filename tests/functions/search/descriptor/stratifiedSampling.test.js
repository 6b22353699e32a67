import { createStratifiedSamplers } from '../../../../functions/search/descriptor/stratifiedSampling.js';

const drawSamples = (samplers) => samplers.map((sampleUniform) => sampleUniform(0, 8));

test('the samplers together cover a range evenly', () => {
  expect(drawSamples(createStratifiedSamplers(4, 'seed')).sort()).toEqual([1, 3, 5, 7]);
});

test('each call assigns the strata in a different order', () => {
  const samplers = createStratifiedSamplers(30, 'seed');

  expect(drawSamples(samplers)).not.toEqual(drawSamples(samplers));
});
