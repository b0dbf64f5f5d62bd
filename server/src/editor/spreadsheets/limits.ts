export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_FILE_BYTES = 30 * BYTES_PER_MEGABYTE;
/** A workbook's XML takes up to three times the size of the same cells as CSV. */
export const MAX_EXPANDED_BYTES = 3 * MAX_FILE_BYTES;
/** The header is among this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;
/** Readers stop here. The exact limit is checked once the header is known. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
