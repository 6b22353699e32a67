/** The optional parts of a quote or an order, when none is used. */
export const DEFAULT_QUOTE_FIELDS = { rooms: [], extras: [], note: '', isRoundOffEnabled: false };

/** The optional parts of a line that has a typed area and discount, no room, and is not an alternative. */
export const DEFAULT_LINE_FIELDS = {
  roomId: null,
  surface: null,
  enteredBoxes: null,
  netRate: null,
  alternativeToLineId: null,
};
