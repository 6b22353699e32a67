import { describeClosingSlide } from './closingSlide.js';
import { describeCoverSlide } from './coverSlide.js';
import { describeProductSlides } from './productSlides.js';

/** Returns the layout that both formats render: for each slide, its elements from back to front. */
export function describeSlides(content) {
  const slides = [describeCoverSlide(content)];
  for (const item of content.items) slides.push(...describeProductSlides(item, content, slides.length + 1));
  return [...slides, describeClosingSlide(content)];
}
