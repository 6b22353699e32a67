const buildFeet = (feet, inches = 0) => ({ value: String(feet), inches: String(inches) });

function buildDoor(widthFt) {
  return {
    kind: 'door',
    width: buildFeet(widthFt),
    height: buildFeet(7),
    sillHeight: buildFeet(0),
    count: 1,
  };
}

function buildRoom(id, name, [lengthFt, widthFt], overrides) {
  const size = { length: buildFeet(lengthFt), width: buildFeet(widthFt), height: null };
  return { id, name, unit: 'sqft', ...size, openings: [], count: 1, ...overrides };
}

const FLOOR = { kind: 'floor' };
const buildWall = (bottomFt, topFt) => ({
  kind: 'wall',
  bottom: buildFeet(bottomFt),
  top: topFt ? buildFeet(topFt) : null,
});

const ROOMS = [
  buildRoom('living', 'Living', [22, 16], { openings: [{ ...buildDoor(3.5), count: 2 }] }),
  buildRoom('bedroom-1', 'Bedroom', [14, 12]),
  buildRoom('bedroom-2', 'Bedroom 2', [12, 11]),
  buildRoom('bedroom-3', 'Bedroom 3', [11, 10]),
  buildRoom('bathroom', 'Bathroom', [8, 5], { height: buildFeet(8), openings: [buildDoor(2.5)], count: 2 }),
  buildRoom('kitchen', 'Kitchen', [11, 8]),
  buildRoom('balcony', 'Balcony', [12, 5]),
];

const LINES = [
  ['living', FLOOR, 'calacatta-oro', { netRate: { amount: '82.00', unit: 'sqft' } }],
  ['living', FLOOR, 'statuario-venato', { isAlternative: true }],
  ['living', { kind: 'skirting', height: buildFeet(0, 4) }, 'calacatta-oro'],
  ['bedroom-1', FLOOR, 'natural-oak'],
  ['bedroom-2', FLOOR, 'natural-oak'],
  ['bedroom-3', FLOOR, 'natural-oak'],
  ['bathroom', FLOOR, 'graniglia-pearl'],
  ['bathroom', buildWall(0, 3), 'metro-navy'],
  ['bathroom', buildWall(3, 4), 'zellige-lagoon'],
  ['bathroom', buildWall(4), 'metro-milk'],
  ['kitchen', FLOOR, 'kota-classic'],
  ['kitchen', { kind: 'other', area: '38' }, 'kyoto-celadon'],
  ['balcony', FLOOR, 'cotto-toscano'],
].map(([roomId, surface, productId, fields]) => ({
  roomId,
  surface,
  productId,
  discountPct: '0',
  ...fields,
}));

/** The contents of a whole-home demo quote. A line with isAlternative is offered in place of the one before it. */
export const DEMO_FLAT = {
  priceListId: 'retail',
  rooms: ROOMS,
  lines: LINES,
  extras: [
    { id: 'adhesive', name: 'Tile adhesive', quantity: '30', unit: 'bags', rate: '420.00' },
    { id: 'freight', name: 'Freight', quantity: '1', unit: '', rate: '3500.00' },
  ],
  note: 'Delivery to the fourth floor by the service lift, before 11 am.',
};
