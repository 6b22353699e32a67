/** The document whose `version` names the format of the stored data. Format 1 has no such document. */
export const FORMAT_PATH = 'Metadata/format';

/** The only format that this release reads and writes. */
export const FORMAT_VERSION = 2;
