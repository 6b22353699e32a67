import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const CONTENT_TYPES_PATH = '[Content_Types].xml';
const OVERRIDE_PATTERN = /<Override PartName="\/([^"]+)"[^>]*\/>/g;

/**
 * Returns pptxBytes without the content types of missing parts. pptxgenjs declares a slide master for each
 * slide but writes only one, and PowerPoint then asks to repair the file (gitbrent/PptxGenJS#1444).
 */
export function repairPptxPackage(pptxBytes) {
  const parts = unzipSync(pptxBytes, { filter: ({ name }) => !name.endsWith('/') });
  const contentTypes = strFromU8(parts[CONTENT_TYPES_PATH]).replace(OVERRIDE_PATTERN, (element, partPath) =>
    partPath in parts ? element : '',
  );
  // Images make up most of the file, and do not compress.
  return Buffer.from(zipSync({ ...parts, [CONTENT_TYPES_PATH]: strToU8(contentTypes) }, { level: 0 }));
}
