// A block is { height, draw(x, y) }. Its height is known before it is drawn, so a page never splits it.

export function createSpacer(height) {
  return { height, draw() {} };
}

export function createRule(pdf, { width, color, thickness = 0.5 }) {
  return { height: thickness, draw: (x, y) => pdf.rect(x, y, width, thickness).fill(color) };
}

export function stackBlocks(blocks) {
  return {
    height: blocks.reduce((sum, block) => sum + block.height, 0),
    draw(x, y) {
      let blockY = y;
      for (const block of blocks) {
        block.draw(x, blockY);
        blockY += block.height;
      }
    },
  };
}

/** Places blocks side by side and top-aligned, in columns of the given widths. */
export function arrangeColumns(blocks, widths, gap = 0) {
  return {
    height: Math.max(...blocks.map((block) => block.height)),
    draw(x, y) {
      let columnX = x;
      blocks.forEach((block, index) => {
        block.draw(columnX, y);
        columnX += widths[index] + gap;
      });
    },
  };
}

export function padBlock(block, paddingY, paddingX = 0) {
  return { height: block.height + 2 * paddingY, draw: (x, y) => block.draw(x + paddingX, y + paddingY) };
}

export function addBackground(pdf, block, { width, color }) {
  return {
    height: block.height,
    draw(x, y) {
      pdf.roundedRect(x, y, width, block.height, 4).fill(color);
      block.draw(x, y);
    },
  };
}
