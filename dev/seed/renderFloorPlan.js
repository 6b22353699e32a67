import { PAGE_MARGIN, renderPdf } from '../../functions/documents/page.js';

const TITLE = 'Lakeview villa: ground floor';
const POINTS_PER_METRE = 42;
const PLAN_TOP = 110;

/** Positions and sizes are in metres. */
const ROOMS = [
  { name: 'Living room', x: 0, y: 0, width: 7, length: 6 },
  { name: 'Dining room', x: 7, y: 0, width: 5, length: 6 },
  { name: 'Guest bedroom', x: 0, y: 6, width: 4.5, length: 4 },
  { name: 'Bathroom', x: 4.5, y: 6, width: 2.5, length: 4 },
  { name: 'Kitchen', x: 7, y: 6, width: 5, length: 4 },
  { name: 'Verandah', x: 0, y: 10, width: 12, length: 2.5 },
];

function drawRoom(pdf, room) {
  const left = PAGE_MARGIN + room.x * POINTS_PER_METRE;
  const top = PLAN_TOP + room.y * POINTS_PER_METRE;
  const width = room.width * POINTS_PER_METRE;
  const height = room.length * POINTS_PER_METRE;
  const label = `${room.name}\n${room.width} × ${room.length} m`;
  pdf.lineWidth(3).rect(left, top, width, height).stroke();
  pdf.fontSize(11).text(label, left, top + height / 2 - pdf.currentLineHeight(), { width, align: 'center' });
}

/** Resolves to the bytes of a one-page PDF. */
export function renderFloorPlan() {
  return renderPdf({ title: TITLE, author: 'Banyan Design Studio' }, (pdf) => {
    pdf.font('Helvetica').fontSize(20).text(TITLE);
    ROOMS.forEach((room) => drawRoom(pdf, room));
  });
}
