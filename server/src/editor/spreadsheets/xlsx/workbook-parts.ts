import path from 'node:path';
import type { Archive } from './archive.ts';

export const GENERAL_FORMAT = 'General';
const DATE_FORMAT = 'yyyy-mm-dd';

/** The formats that a workbook names by id alone. Every other built-in id is a date or a time. */
const BUILT_IN_NUMBER_FORMATS: [ids: number[], format: string][] = [
  [[0, 49], GENERAL_FORMAT],
  [[1], '0'],
  [[2], '0.00'],
  [[3, 37, 38, 41], '#,##0'],
  [[4, 39, 40, 43], '#,##0.00'],
  [[5, 6, 42], '$#,##0'],
  [[7, 8, 44], '$#,##0.00'],
  [[9], '0%'],
  [[10], '0.00%'],
  [[11], '0.00E+00'],
  [[12], '# ?/?'],
  [[13], '# ??/??'],
  [[48], '##0.0E+0'],
];

/** Returns the archive entry names of the sheets that are not hidden. */
export async function listVisibleSheets(archive: Archive): Promise<string[]> {
  const targetById = new Map<string | undefined, string>();
  await archive.visitXml('xl/_rels/workbook.xml.rels', {
    onOpen(_name, { Id, Target }) {
      if (Target) targetById.set(Id, Target);
    },
  });

  const entryNames: string[] = [];
  await archive.visitXml('xl/workbook.xml', {
    onOpen(name, { state = 'visible', 'r:id': relationshipId }) {
      const target = targetById.get(relationshipId);
      if (name !== 'sheet' || state !== 'visible' || !target) return;
      entryNames.push(path.posix.resolve('/xl', target).slice(1));
    },
  });
  return entryNames;
}

export async function readSharedStrings(archive: Archive): Promise<string[]> {
  const strings: string[] = [];
  let runs: string[] = [];
  await archive.visitXml('xl/sharedStrings.xml', {
    onClose(name, text) {
      if (name === 't') runs.push(text);
      // The text of a phonetic run is a reading aid, not part of the value.
      if (name === 'rPh') runs.pop();
      if (name === 'si') {
        strings.push(runs.join(''));
        runs = [];
      }
    },
  });
  return strings;
}

/** Returns the number format of each cell style, by style index. */
export async function readNumberFormats(archive: Archive): Promise<string[]> {
  const formatById = new Map(
    BUILT_IN_NUMBER_FORMATS.flatMap(([ids, format]) => ids.map(id => [id, format] as const)),
  );
  const formats: string[] = [];
  let listName = '';
  await archive.visitXml('xl/styles.xml', {
    onOpen(name, { numFmtId = '0', formatCode }) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) listName = name;
      if (listName === 'numFmts' && formatCode) formatById.set(Number(numFmtId), formatCode);
      if (listName === 'cellXfs' && name === 'xf') {
        formats.push(formatById.get(Number(numFmtId)) ?? DATE_FORMAT);
      }
    },
  });
  return formats;
}
