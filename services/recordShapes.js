// The types that screens rely on in the records that users write directly. Rules cannot inspect the elements
// of a list, and earlier rules accepted more. These run on every row, where yup would be too slow.
import { isCalendarDate } from '../domain/common/calendarDates.js';
import { ACTIVITY_TYPE_LABELS, LEAD_STATUS_LABELS } from '../domain/crm/leads.js';
import { AREA_UNIT_LABELS } from '../domain/quotes/area.js';
import { isValidExtra } from '../domain/quotes/extras.js';
import { RATE_UNIT_LABELS } from '../domain/quotes/negotiation.js';
import { QUOTE_STATUS_LABELS } from '../domain/quotes/quoteStatus.js';
import { isValidRoom } from '../domain/quotes/rooms.js';
import { JOINT_COLOURS } from '../domain/rooms/joints.js';
import { LAYOUT_LABELS } from '../domain/rooms/layouts.js';
import { SCENES } from '../domain/rooms/scenes/index.js';

const isText = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isInteger = Number.isInteger;
const isTimestamp = Number.isFinite;
const isDecimal = (value) => isText(value) && /^-?\d+(\.\d+)?$/.test(value);
const isCurrencyCode = (value) => isText(value) && /^[A-Z]{3}$/.test(value);
const isDate = (value) => isText(value) && isCalendarDate(value);

const allowNull = (isValid) => (value) => value === null || isValid(value);
const matchKeyOf = (labels) => (value) => isText(value) && Object.hasOwn(labels, value);
const matchListOf = (isValid) => (value) => Array.isArray(value) && value.every(isValid);
const matchShape = (shape) => (value) => findInvalidKey(shape, value) === null;

function findInvalidKey(shape, value) {
  return Object.keys(shape).find((key) => !shape[key](value?.[key])) ?? null;
}

const isTextList = matchListOf(isText);

const SURFACE_SHAPE = {
  kind: (value) => ['floor', 'wall', 'opening'].includes(value),
  length: isDecimal,
  lengthInches: isDecimal,
  width: isDecimal,
  widthInches: isDecimal,
  count: isDecimal,
};

const isTiledSurface = matchShape({
  productId: isText,
  layout: matchKeyOf(LAYOUT_LABELS),
  jointWidthMm: isInteger,
  jointColour: matchKeyOf(JOINT_COLOURS),
});

const isRoomDesign = matchShape({
  sceneId: matchKeyOf(SCENES),
  surfaces: (surfaces) => Boolean(surfaces) && Object.values(surfaces).every(isTiledSurface),
});

const SHAPES_BY_COLLECTION = {
  Activity: {
    type: matchKeyOf(ACTIVITY_TYPE_LABELS),
    at: isTimestamp,
    notes: isText,
    outcome: allowNull(isText),
  },
  Attachment: { url: isText, fileName: isText, sizeBytes: isInteger, uploadedAt: isTimestamp },
  Deck: {
    title: isText,
    clientName: allowNull(isText),
    items: matchListOf(
      matchShape({
        productId: isText,
        note: isText,
        position: isInteger,
        room: (room) => room === undefined || isRoomDesign(room),
      }),
    ),
    updatedAt: isTimestamp,
  },
  Lead: {
    name: isText,
    company: allowNull(isText),
    phone: allowNull(isText),
    email: allowNull(isText),
    siteAddress: allowNull(isText),
    source: isText,
    channel: isText,
    region: isText,
    status: matchKeyOf(LEAD_STATUS_LABELS),
    searchTokens: isTextList,
    updatedAt: isTimestamp,
  },
  Quote: {
    clientName: isText,
    siteName: isText,
    currency: isCurrencyCode,
    status: matchKeyOf(QUOTE_STATUS_LABELS),
    validUntil: isDate,
    discountPct: isDecimal,
    subtotal: isDecimal,
    total: isDecimal,
    taxRatePct: allowNull(isDecimal),
    amountPayable: isDecimal,
    rooms: matchListOf(isValidRoom),
    extras: matchListOf(isValidExtra),
    note: isText,
    lineIds: isTextList,
    previewProductIds: isTextList,
    searchTokens: isTextList,
    updatedAt: isTimestamp,
  },
  QuoteLine: {
    productId: isText,
    roomName: isText,
    measurement: matchShape({
      unit: matchKeyOf(AREA_UNIT_LABELS),
      area: isDecimal,
      surfaces: matchListOf(matchShape(SURFACE_SHAPE)),
    }),
    enteredBoxes: allowNull(isInteger),
    netRate: allowNull(matchShape({ amount: isDecimal, unit: matchKeyOf(RATE_UNIT_LABELS) })),
    unitPrice: isDecimal,
    areaM2: isDecimal,
    wastePct: isDecimal,
    discountPct: isDecimal,
    boxCoverageM2: isDecimal,
    piecesPerBox: isInteger,
  },
  Task: {
    title: isText,
    leadName: isText,
    dueAt: isTimestamp,
    done: isBoolean,
    doneAt: allowNull(isTimestamp),
  },
};

/** Returns the name of a field of record that has the wrong type, or null. */
export function findInvalidField(collectionName, record) {
  return findInvalidKey(SHAPES_BY_COLLECTION[collectionName] ?? {}, record);
}
