import { groupItems } from '../common/arrays.js';
import { cleanText } from '../common/textInput.js';

const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 40;

/** The suggested tags. A product may have others. */
export const TAG_GROUPS = [
  { label: 'Use', tags: ['Floor', 'Wall', 'Bathroom', 'Kitchen', 'Outdoor', 'Parking', 'Anti-skid'] },
  { label: 'Look', tags: ['Marble', 'Wood', 'Stone', 'Concrete', 'Terrazzo', 'Patterned', 'Handmade'] },
  { label: 'Body', tags: ['Ceramic', 'Vitrified', 'Porcelain'] },
];

const TAG_SEPARATOR_PATTERN = /[,;/|&\n]|\sand\s/i;

const normalizeTag = (tag) => tag.toLowerCase().replace(/[\s-]/g, '');

const SUGGESTED_TAGS_BY_KEY = new Map(
  TAG_GROUPS.flatMap(({ tags }) => tags).map((tag) => [normalizeTag(tag), tag]),
);

/** Returns the distinct tags in text such as 'floor & wall, ANTISKID', with each suggested tag in its own spelling. */
export function parseTags(text) {
  const tags = text
    .split(TAG_SEPARATOR_PATTERN)
    .map((tag) => cleanText(tag))
    .filter(normalizeTag);
  return groupItems(tags, normalizeTag).map(([tag]) => SUGGESTED_TAGS_BY_KEY.get(normalizeTag(tag)) ?? tag);
}

export function formatTags(tags) {
  return tags.join(', ');
}

/** Returns why tags cannot be stored, in the user's words, or null. */
export function validateTags(tags) {
  if (tags.length > MAX_TAG_COUNT) return `Use ${MAX_TAG_COUNT} tags or fewer`;
  return tags.some((tag) => tag.length > MAX_TAG_LENGTH)
    ? `Use ${MAX_TAG_LENGTH} characters or fewer in each tag`
    : null;
}
