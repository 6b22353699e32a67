import sharp from 'sharp';
import { SCENES } from '../../../domain/rooms/scenes/index.js';
import { LINEAR_VALUES } from '../../../functions/rooms/colourSpaces.js';
import { compositeRoom } from '../../../functions/rooms/compositeRoom.js';
import { renderRoom } from '../../../functions/rooms/renderRoom.js';
import { prepareScene } from '../../../functions/rooms/sceneGeometry.js';
import { createTileTexture, getGloss } from '../../../functions/rooms/tileTexture.js';

// The wall fills the image at 4 mm per pixel. A tile is green with a blue 80 mm square at its center, and a joint is red.
const SIZE_PX = 600;
const MM_PER_PX = 4;
const LEVEL = 160;
const [JOINT, TILE, MARK] = [0, 1, 2];
const WALL = { origin: [-1.2, 1.2, 2.4], xAxis: [1, 0, 0], yAxis: [0, -1, 0] };
const CAMERA = { position: [0, 0, 0], yawDegrees: 0, focalLength: 1, shiftY: 0 };

const createLayer = (levels) => Buffer.alloc(3 * SIZE_PX ** 2, Buffer.from(levels));

function createScene({ camera = CAMERA, plane = WALL, ...layerOverrides } = {}) {
  const surfaces = ['tiled', 'reflected'].map((id) => ({ id, plainColour: '#504030', planes: [plane] }));
  // This exposure gives the light layer the baked albedo, which is even light.
  const exposure = (0.6 * 0.25) / LINEAR_VALUES[100];
  const layers = {
    light: createLayer([100]),
    mask: createLayer([255, 0, 0]),
    reflection: createLayer([0]),
    reflectedMask: createLayer([0]),
  };
  return prepareScene({ camera, exposure, surfaces }, { sizePx: SIZE_PX, ...layers, ...layerOverrides });
}

function createMarkedImage(width, height, background = '#00A000') {
  const mark = `<rect x="${width / 2 - 40}" y="${height / 2 - 40}" width="80" height="80" fill="#0000A0"/>`;
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="${background}"/>${mark}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const wallScene = createScene();

async function renderTiles({
  scene = wallScene,
  sizeMm = { w: 400, h: 600 },
  images,
  finish = 'Matt',
  ...overrides
} = {}) {
  const texture = await createTileTexture({
    images: images ?? [await createMarkedImage(sizeMm.w, sizeMm.h)],
    sizeMm,
    finish,
  });
  const tiling = {
    texture,
    layout: 'straight',
    isTurned: false,
    jointWidthMm: 0,
    jointColour: '#A00000',
    ...overrides,
  };
  return compositeRoom(scene, { tiled: tiling });
}

const getPixel = (pixels, x, y) => [...pixels.subarray(3 * (y * SIZE_PX + x), 3 * (y * SIZE_PX + x + 1))];

/** Returns the { centerPx, widthPx } of each whole run of channel on a line of pixels, to a fraction of a pixel. */
function listRuns(pixels, channel, getPosition) {
  const runs = [];
  let run = null;
  for (let index = 0; index < SIZE_PX; index += 1) {
    const share = LINEAR_VALUES[getPixel(pixels, ...getPosition(index))[channel]] / LINEAR_VALUES[LEVEL];
    if (share > 0.02) {
      run ??= { startIndex: index, widthPx: 0, moment: 0 };
      run.widthPx += share;
      run.moment += share * (index + 0.5);
    } else if (run) {
      if (run.startIndex > 0) runs.push({ centerPx: run.moment / run.widthPx, widthPx: run.widthPx });
      run = null;
    }
  }
  return runs;
}

const listRowRuns = (pixels, channel, yMm) => listRuns(pixels, channel, (x) => [x, yMm / MM_PER_PX]);
const listColumnRuns = (pixels, channel, xMm) => listRuns(pixels, channel, (y) => [xMm / MM_PER_PX, y]);
const listCentersMm = (runs) => runs.map(({ centerPx }) => Math.round(centerPx * MM_PER_PX));
const listWidthsMm = (runs, stepMm = 1) =>
  runs.map(({ widthPx }) => stepMm * Math.round((widthPx * MM_PER_PX) / stepMm));
const listIntervalsMm = (runs) =>
  runs.slice(1).map((run, index) => Math.round((run.centerPx - runs[index].centerPx) * MM_PER_PX));

test('repeats a 400 × 600 tile every 400 mm across and 600 mm down', async () => {
  const pixels = await renderTiles();

  expect(listCentersMm(listRowRuns(pixels, MARK, 300))).toEqual([200, 600, 1000, 1400, 1800, 2200]);
  expect(listCentersMm(listColumnRuns(pixels, MARK, 200))).toEqual([300, 900, 1500, 2100]);
});

test('turns the tile by 90 degrees', async () => {
  const pixels = await renderTiles({ isTurned: true });

  expect(listCentersMm(listRowRuns(pixels, MARK, 200))).toEqual([300, 900, 1500, 2100]);
});

test.each([1, 2, 5, 8])('draws joints of %i mm between tiles of their full size', async (jointWidthMm) => {
  const joints = listRowRuns(await renderTiles({ jointWidthMm }), JOINT, 100);

  expect(listWidthsMm(joints)).toEqual(Array(5).fill(jointWidthMm));
  expect(listIntervalsMm(joints).reduce((sum, interval) => sum + interval) / 4).toBe(400 + jointWidthMm);
});

test('draws no joint at 0 mm', async () => {
  expect(listRowRuns(await renderTiles(), JOINT, 100)).toEqual([]);
});

test.each([
  ['straight', [300, 900, 1500, 2100]],
  ['halfOffset', [600, 1200, 1800]],
  ['thirdOffset', [500, 1100, 1700, 2300]],
])('%s puts the tiles of the second row at %j', async (layout, expectedCentersMm) => {
  const pixels = await renderTiles({ layout, sizeMm: { w: 600, h: 400 } });

  expect(listCentersMm(listRowRuns(pixels, MARK, 600))).toEqual(expectedCentersMm);
});

test("diagonal repeats a square tile along the image's diagonal", async () => {
  const pixels = await renderTiles({ layout: 'diagonal', sizeMm: { w: 592, h: 592 }, jointWidthMm: 8 });

  const joints = listRuns(pixels, JOINT, (index) => [index, Math.max(0, index - 30)]);

  // 600 mm along the diagonal is 424 mm across.
  expect(listIntervalsMm(joints).slice(0, 4)).toEqual(Array(4).fill(expect.closeTo(424, -1)));
});

test('herringbone alternates the length of one plank with the widths of three', async () => {
  const pixels = await renderTiles({ layout: 'herringbone', sizeMm: { w: 192, h: 592 }, jointWidthMm: 8 });

  const joints = listRuns(pixels, JOINT, (index) => [index, Math.max(0, index - 30)]);

  const cellCounts = listIntervalsMm(joints).map((interval) => Math.round((interval * Math.SQRT2) / 200));
  expect(cellCounts.join('')).toContain('11131113');
});

test('foreshortens a floor by perspective', async () => {
  const plane = { origin: [-0.2, -1, 2], xAxis: [1, 0, 0], yAxis: [0, 0, -1] };
  const scene = createScene({ camera: { ...CAMERA, shiftY: -0.7 }, plane });

  const pixels = await renderTiles({ scene, sizeMm: { w: 992, h: 992 }, jointWidthMm: 8 });

  // A joint at a distance of z metres is at row 600 × (1 / z − 0.2).
  const rows = listColumnRuns(pixels, JOINT, 1200).map(({ centerPx }) => Math.round(centerPx));
  expect(rows).toEqual([30, 80, 180, 480]);
});

test.each([
  ['turns a landscape image', 600, 400],
  ['crops a square image', 600, 600],
  ['crops a long image', 400, 1200],
])('%s to a portrait tile without stretching it', async (_, width, height) => {
  const pixels = await renderTiles({ images: [await createMarkedImage(width, height)] });

  const marks = [listRowRuns(pixels, MARK, 300)[0], listColumnRuns(pixels, MARK, 200)[0]];
  expect(listWidthsMm(marks, 10)).toEqual([80, 80]);
});

test('uses all of eight faces', async () => {
  const colours = ['000', '00A', '0A0', '0AA', 'A00', 'A0A', 'AA0', 'AAA'];
  const images = await Promise.all(colours.map((colour) => createMarkedImage(200, 200, `#${colour}`)));

  const pixels = await renderTiles({ images, sizeMm: { w: 200, h: 200 } });

  const cornerColours = Array.from({ length: 144 }, (_, index) =>
    getPixel(pixels, 50 * (index % 12) + 5, 50 * Math.floor(index / 12) + 5)
      .map((level) => (level > 80 ? 'A' : '0'))
      .join(''),
  );
  expect([...new Set(cornerColours)].sort()).toEqual(colours);
});

test('keeps the catalogue colour in even light', async () => {
  expect(getPixel(await renderTiles(), 10, 10)[TILE]).toBeCloseTo(160, -1);
});

test('averages a pattern that is finer than a pixel', async () => {
  const stripes = sharp(Buffer.alloc(256 ** 2, Buffer.from([0, LEVEL])), {
    raw: { width: 256, height: 256, channels: 1 },
  });
  const scene = createScene({ plane: { ...WALL, origin: [0, 0, 9.1] } });

  const pixels = await renderTiles({
    scene,
    images: [await stripes.png().toBuffer()],
    sizeMm: { w: 512, h: 512 },
  });

  // Half the light of level 160 is level 116.
  expect([...pixels.subarray(0, 3 * SIZE_PX)]).toEqual(Array(3 * SIZE_PX).fill(expect.closeTo(116, -1)));
});

test('paints a surface without a tile in its plainColour', () => {
  expect(getPixel(compositeRoom(wallScene, {}), 10, 10)).toEqual([0x50, 0x40, 0x30]);
});

describe('a black tile that faces a lit surface', () => {
  const reflection = createLayer([200]);
  const reflectingScene = createScene({ reflection });

  async function renderCenterPixel(options) {
    const images = [await createMarkedImage(400, 600, '#000')];
    return getPixel(await renderTiles({ scene: reflectingScene, images, ...options }), 310, 310);
  }

  test.each([
    ['Polished', 92],
    ['Matt', 28],
  ])('reflects, when %s, at level %i', async (finish, expectedLevel) => {
    expect((await renderCenterPixel({ finish }))[0]).toBeCloseTo(expectedLevel, -1);
  });

  test('reflects a tileable surface in its own colour', async () => {
    const scene = createScene({ reflection, reflectedMask: createLayer([0, 255, 0]) });

    const [red, green, blue] = await renderCenterPixel({ scene, finish: 'Polished' });

    expect(red).toBeGreaterThan(green);
    expect(green).toBeGreaterThan(blue);
  });
});

test.each([
  ['High gloss', 0.9],
  ['Semi-polished', 0.4],
  ['Unpolished', 0.1],
  ['', 0.1],
])('the finish %j has gloss %d', (finish, expectedGloss) => {
  expect(getGloss(finish)).toBe(expectedGloss);
});

test('does not cache a scene that failed to load', async () => {
  const renderScene = (scene) => renderRoom(scene, {}, { sizePx: 360 });
  await expect(renderScene({ ...SCENES.kitchen, surfaces: null })).rejects.toThrow(TypeError);

  await expect(renderScene(SCENES.kitchen)).resolves.not.toHaveLength(0);
});
