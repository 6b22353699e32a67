import { DEMO_FLAT } from './demoFlat.js';
import { buildLine } from './buildLine.js';

/** Oldest first, so order numbers follow confirmation dates. ageDays counts from the confirmation. */
export const DEMO_ORDERS = [
  {
    leadId: 'patel',
    siteName: 'Festive season stock',
    priceListId: 'project',
    ageDays: 70,
    discountPct: '8',
    lines: [buildLine('carrara-mist', '', '320'), buildLine('metro-milk', '', '180')],
  },
  {
    leadId: 'amber',
    siteName: 'Lobby restoration',
    priceListId: 'project',
    ageDays: 52,
    discountPct: '5',
    lines: [
      buildLine('statuario-venato', 'Lobby', '210'),
      buildLine('nero-marquina', 'Lobby', '36'),
      buildLine('jaipur-jaali', 'Verandah', '64'),
    ],
  },
  {
    leadId: 'palmgrove',
    siteName: 'Phase 1 apartments',
    priceListId: 'dealer',
    ageDays: 46,
    discountPct: '10',
    lines: [
      buildLine('botticino-classico', 'Living rooms', '780'),
      buildLine('metro-dove', 'Bathrooms', '410'),
    ],
  },
  {
    leadId: 'northgate',
    siteName: 'Sales gallery',
    priceListId: 'project',
    ageDays: 41,
    discountPct: '4',
    cancellationReason: 'The gallery was postponed until Tower C launches.',
    lines: [buildLine('crema-marfil', 'Gallery', '145')],
  },
  {
    leadId: 'singh',
    siteName: 'Mohali branch stock',
    priceListId: 'dealer',
    ageDays: 32,
    cancellationReason: 'The branch opening was called off.',
    lines: [buildLine('concrete-ash', '', '260')],
  },
  {
    leadId: 'rao',
    siteName: 'Guest bathroom',
    priceListId: 'dealer',
    ageDays: 26,
    cancellationReason: 'The client changed the bathroom layout.',
    lines: [buildLine('metro-navy', 'Guest bathroom', '22')],
  },
  {
    leadId: 'northgate',
    siteName: 'Show apartment',
    priceListId: 'project',
    ageDays: 19,
    discountPct: '3',
    lines: [
      buildLine('statuario-venato', 'Living room', '48'),
      buildLine('metro-milk', 'Bathroom', '26'),
      buildLine('graniglia-pepper', 'Bathroom', '6.5'),
      buildLine('burma-teak', 'Bedrooms', '34'),
    ],
  },
  {
    leadId: 'menon',
    siteName: 'Fort Kochi studio',
    priceListId: 'dealer',
    ageDays: 14,
    discountPct: '5',
    lines: [buildLine('athangudi-star', 'Entrance', '18'), buildLine('limewash-linen', 'Studio', '72')],
  },
  {
    leadId: 'singh',
    siteName: 'Wood-look range',
    priceListId: 'dealer',
    ageDays: 10,
    discountPct: '6',
    lines: [buildLine('natural-oak', '', '150'), buildLine('smoked-oak', '', '120')],
  },
  {
    leadId: 'kulkarni',
    siteName: 'Master bathroom',
    priceListId: 'retail',
    ageDays: 8,
    lines: [
      buildLine('zellige-lagoon', 'Master bathroom', '21'),
      buildLine('carrara-mist', 'Master bathroom', '5.4'),
    ],
  },
  { ...DEMO_FLAT, leadId: 'patel', siteName: 'Show flat', ageDays: 1 },
];
