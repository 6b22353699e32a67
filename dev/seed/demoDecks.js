/** A deck belongs to its lead's owner. The key order of notesByProductId is the slide order. */
export const DEMO_DECKS = [
  {
    leadId: 'banyan',
    title: 'Lakeview villa selection',
    ageDays: 0,
    notesByProductId: {
      'calacatta-oro': 'Living room floor, book-matched',
      'zellige-lagoon': 'Shower wall',
      'natural-oak': 'All three bedrooms',
      'terrazzo-rosso': '',
    },
  },
  {
    leadId: 'courtyard',
    title: 'Café floor and counter',
    ageDays: 2,
    priceListId: 'retail',
    notesByProductId: {
      'lisboa-olive': 'Dining floor, laid as a rug inside a plain border',
      'cotto-toscano': 'Courtyard and entrance steps',
      'zellige-emerald': 'Counter front, with a dark grout',
      'amalfi-terrazzo': 'Counter top and window ledges',
      'metro-butter': 'Kitchen pass',
    },
  },
  {
    leadId: 'northgate',
    title: 'Tower B lobby options',
    ageDays: 9,
    notesByProductId: {
      'nero-marquina': 'Lift surrounds and skirting',
      'statuario-venato': 'Main floor',
      'verde-alpi': 'Wall behind the reception desk',
      'travertino-sand': 'A warmer option for the main floor',
      'smoked-oak': 'Residents’ lounge',
      'graniglia-pepper': 'Stairs and service corridor',
    },
  },
  {
    leadId: 'palmgrove',
    title: 'Show flat finishes',
    ageDays: 3,
    notesByProductId: {
      'crema-marfil': 'Living and dining floor',
      'burma-teak': 'Bedrooms and balcony',
      'kyoto-celadon': 'Kitchen splashback',
      'terrazzo-menta': 'Guest bathroom',
    },
  },
  {
    leadId: 'amber',
    title: 'Heritage suites',
    ageDays: 5,
    notesByProductId: {
      'jaisalmer-gold': 'Suite floors',
      'jaipur-jaali': 'Window seats and alcoves',
      'zellige-cobalt': 'Plunge pools',
      'sandstone-jodhpur': 'Terraces',
    },
  },
];
