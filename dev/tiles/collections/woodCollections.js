/** Each colourway is [product name, catalogue colour, palette]. */
export const WOOD_COLLECTIONS = [
  {
    brand: 'Timberline',
    finish: 'Matt',
    size: '200x1200',
    tags: ['Floor', 'Wood', 'Vitrified'],
    basePrice: 1180,
    imageOptions: { material: 'wood' },
    colourways: [
      ['Natural Oak', 'Brown', '#D8B37F #BC915A #85592F'],
      ['Alpine Oak', 'Beige', '#E8D0AA #CBA97C #8A6540'],
      ['Nordic Ash', 'Ivory', '#EFE4D0 #DBCAAD #AD9572'],
      ['Smoked Oak', 'Brown', '#8E7358 #66503B #382A1E'],
      ['Driftwood Grey', 'Grey', '#BDB7AD #958E84 #5D574F'],
      ['Limed Oak', 'Beige', '#DCCDB6 #BFAA8C #F7F1E6'],
      ['Charred Cedar', 'Charcoal', '#403B38 #262321 #0C0B0A'],
    ],
  },
  {
    brand: 'Timberline',
    finish: 'Satin',
    size: '200x1200',
    tags: ['Floor', 'Wall', 'Wood', 'Vitrified'],
    basePrice: 1360,
    imageOptions: { material: 'wood', ringCount: 14 },
    colourways: [
      ['Burma Teak', 'Brown', '#C08A4C #96602C #5A3414'],
      ['Kashmir Walnut', 'Brown', '#8A5F40 #5C3B26 #2F1C10'],
      ['Sheesham Heritage', 'Brown', '#A5613A #63311B #31160B'],
      ['Honey Maple', 'Yellow', '#EDCB90 #DBAE69 #B17C3C'],
      ['Wild Cherry', 'Brown', '#C58357 #A45E38 #6E361C'],
      ['Polar Birch', 'White', '#F6F1E8 #E6DED0 #BFB19B'],
      ['Wenge Espresso', 'Brown', '#523B2E #33241B #140D09'],
    ],
  },
];
