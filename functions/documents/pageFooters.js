import { arrangeColumns, createRule, padBlock, stackBlocks } from './blocks.js';
import { CONTENT_WIDTH, FOOTER_TOP, PAGE_MARGIN } from './page.js';
import { COLORS, TEXT_STYLES } from './styles.js';
import { createText, createTextLines } from './text.js';

const PAGE_NUMBER_WIDTH = 80;

/** Call it last, when the page count is known. Only the first line of a long caption is printed. */
export function drawPageFooters(pdf, caption) {
  const pageCount = pdf.bufferedPageRange().count;
  const captionWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const [captionLine] = createTextLines(pdf, caption, { ...TEXT_STYLES.caption, width: captionWidth });
  const pageNumberStyle = { ...TEXT_STYLES.caption, width: PAGE_NUMBER_WIDTH, align: 'right' };
  const rule = createRule(pdf, { width: CONTENT_WIDTH, color: COLORS.border });

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    const pageNumber = createText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, pageNumberStyle);
    const textRow = arrangeColumns([captionLine, pageNumber], [captionWidth, PAGE_NUMBER_WIDTH]);
    stackBlocks([rule, padBlock(textRow, 6)]).draw(PAGE_MARGIN, FOOTER_TOP);
  }
}
