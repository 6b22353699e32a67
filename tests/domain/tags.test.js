import { buildProductSchema } from '../../domain/catalogue/productSchemas.js';
import { parseTags } from '../../domain/catalogue/tags.js';
import { chooseDefaultSurface } from '../../domain/rooms/tileDefaults.js';
import { buildProduct } from '../helpers/builders.js';

const tagsSchema = buildProductSchema({ locale: 'en-IN' }).fields.tags;
const buildTags = (count) => Array.from({ length: count }, (_, index) => `Tag ${index}`);

test.each([
  ['', []],
  ['floor and WALL', ['Floor', 'Wall']],
  ['antiskid; Anti Skid', ['Anti-skid']],
  ['Sandstone / GVT, gvt,', ['Sandstone', 'GVT']],
])('parseTags reads %j as %j', (text, expected) => {
  expect(parseTags(text)).toEqual(expected);
});

test.each([
  ['20 tags', true, buildTags(20)],
  ['21 tags', false, buildTags(21)],
  ['a repeated tag', false, ['GVT', 'gvt']],
  ['a tag that is not text', false, [null]],
  ['text for the list', false, 'Floor'],
])("a function's validation of %s returns %s", (_, expected, tags) => {
  expect(tagsSchema.isValidSync(tags, { strict: true })).toBe(expected);
});

test.each([
  [['Wall'], { sceneId: 'bathroom', surfaceId: 'feature' }],
  [['Floor', 'Wall'], { sceneId: 'livingRoom', surfaceId: 'floor' }],
  [['Floor', 'Outdoor'], { sceneId: 'terrace', surfaceId: 'floor' }],
])('a tile tagged %j is first shown on %j', (tags, expected) => {
  expect(chooseDefaultSurface(buildProduct({ tags }))).toEqual(expected);
});
