import { buildClosingSlide } from './closingSlide.js';
import { buildCoverSlide } from './coverSlide.js';
import { buildProductSlides } from './productSlides.js';

/** Returns the layout that both formats render: for each slide, its elements from back to front. */
export function buildSlides(content) {
  const slides = [buildCoverSlide(content)];
  for (const item of content.items) slides.push(...buildProductSlides(item, content, slides.length + 1));
  return [...slides, buildClosingSlide(content)];
}
