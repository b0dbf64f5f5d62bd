import { ApiError } from '../../common/api-error.ts';
import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from './limits.ts';

const MAX_LISTED_ISSUE_COUNT = 100;

/** Editors read `message`, in the app and in the command's output. */
export interface CellIssue {
  rowNumber: number;
  heading: string;
  message: string;
}

export function createFileError(message: string): ApiError {
  return new ApiError('invalid_file', message);
}

export function createFileFormatError(): ApiError {
  return createFileError(
    'This kind of file can\'t be read. Save it as "Excel Workbook (.xlsx)" or "CSV UTF-8", without a password.',
  );
}

export function createFileSizeError(): ApiError {
  const message = `The file is over ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB. Split it into smaller files.`;
  return new ApiError('payload_too_large', message);
}

export function createRowCountError(): ApiError {
  const maxRowCount = MAX_IMPORT_ROW_COUNT.toLocaleString('en-US');
  return createFileError(`The file has over ${maxRowCount} rows. Split it into smaller files.`);
}

/** The path of each issue is `<rowNumber>.<heading>`. */
export function createCellIssuesError(issues: CellIssue[]): ApiError {
  const countText = issues.length === 1 ? '1 problem' : `${issues.length} problems`;
  const listText =
    issues.length > MAX_LISTED_ISSUE_COUNT
      ? ` The first ${MAX_LISTED_ISSUE_COUNT} are listed.`
      : '';
  return new ApiError(
    'invalid_file',
    `The file has ${countText}.${listText}`,
    issues
      .slice(0, MAX_LISTED_ISSUE_COUNT)
      .map(({ rowNumber, heading, message }) => ({ path: `${rowNumber}.${heading}`, message })),
  );
}
