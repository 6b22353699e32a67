import { HttpsError } from 'firebase-functions/https';
import { MAX_SLIDE_COUNT } from '../../../domain/common/limits.js';
import { buildClosingSlide } from './closingSlide.js';
import { buildCoverSlide } from './coverSlide.js';
import { buildOverviewSlide } from './overviewSlide.js';
import { buildProductSlides } from './productSlides.js';

function assertSlideCount(slideCount) {
  if (slideCount <= MAX_SLIDE_COUNT) return;
  const message = `slideCount ${slideCount} exceeds MAX_SLIDE_COUNT ${MAX_SLIDE_COUNT}`;
  throw new HttpsError('failed-precondition', message, {
    userMessage: `This deck needs more than ${MAX_SLIDE_COUNT} slides. Shorten its notes or split it in two.`,
  });
}

/** Returns the layout that both formats render: for each slide, its elements from back to front. */
export function buildSlides(content) {
  const slides = [buildCoverSlide(content)];
  for (const item of content.items) {
    slides.push(...buildProductSlides(item, content, slides.length + 1));
    // Counts the last two slides too, and stops the layout as soon as the limit is passed.
    assertSlideCount(slides.length + 2);
  }
  return [...slides, buildOverviewSlide(content, slides.length + 1), buildClosingSlide(content)];
}
