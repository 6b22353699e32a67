import { joinDetails } from '../../../domain/common/formatting.js';
import { COLORS } from '../../documents/styles.js';
import { buildImage, buildOutlinedImage, buildRectangle, getBottom } from './elements.js';
import { CONTENT_BOTTOM, SLIDE_TEXT_STYLES } from './styles.js';
import { buildLines, buildText } from './textElements.js';

export const MIN_FACES_HEIGHT = 96;

const { caption } = SLIDE_TEXT_STYLES;
const MAX_FACE_HEIGHT = 170;
const FACE_GAP = 8;

export function buildRoomPicture({ product, room }, panel) {
  const labelBox = { x: panel.x, y: getBottom(panel) - 18, width: 76, height: 18 };
  return [
    buildImage(room.image, `${product.name} in a room`, panel),
    buildRectangle(COLORS.panel, labelBox),
    buildLines(['Illustration'], { ...caption, align: 'center' }, { ...labelBox, y: labelBox.y + 2 }),
  ];
}

/** Returns a row of the tile's faces at the bottom of column, above the names of the room's other tiles. */
export function buildFaces({ product, room: { faces, otherTileLabels } }, column) {
  const legend = buildText(joinDetails(...otherTileLabels), caption, { ...column, maxHeight: 28 });
  const bottom = legend.height === 0 ? CONTENT_BOTTOM : CONTENT_BOTTOM - legend.height - FACE_GAP;
  const totalAspectRatio = faces.reduce((sum, face) => sum + face.width / face.height, 0);
  const fittingHeight = (column.width - (faces.length - 1) * FACE_GAP) / totalAspectRatio;
  const height = Math.min(fittingHeight, bottom - column.y, MAX_FACE_HEIGHT);

  let x = column.x;
  const faceElements = faces.flatMap((face, index) => {
    const box = { x, y: bottom - height, width: (height * face.width) / face.height, height };
    x += box.width + FACE_GAP;
    return buildOutlinedImage(face, `${product.name}, face ${index + 1}`, box);
  });
  return [...faceElements, { ...legend, y: CONTENT_BOTTOM - legend.height }];
}
