/** Maximum size of a program's source, as UTF-8 with LF line ends. */
export const MAX_SOURCE_BYTES = 256 * 1024;

/** Maximum size of a data disk: the bytes of all its entries together. */
export const MAX_DISK_BYTES = 36 * 1024;

/** Number of entries on a data disk. Their indices start at 0. */
export const ENTRY_COUNT = 16;

/** Maximum length of an entry's comment, in characters. */
export const MAX_COMMENT_LENGTH = 31;

/** Maximum length of a program's name, in characters. */
export const MAX_NAME_LENGTH = 40;

/** Maximum size of a thumbnail. An uncompressed 160 × 128 RGBA PNG fits. */
export const MAX_THUMBNAIL_BYTES = 128 * 1024;

/** Maximum size of a file that the importer reads. The largest program fits as UTF-16 `.nx` text with CRLF line ends. */
export const MAX_FILE_BYTES = 2 * 1024 * 1024;

/** Maximum length of an import link, in characters. */
export const MAX_LINK_LENGTH = 16 * 1024;
