import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import {
  type CreateItemRequest,
  type EditorItem,
  editorItemSchema,
  itemPageSchema,
} from '../../src/editor/items/editor-items.schemas.ts';
import { spreadsheetFileSchema } from '../../src/editor/transfer/transfer.schemas.ts';
import type { ItemContent } from '../../src/items/items.schemas.ts';
import { buildItemContent, EXAM_ID } from '../support/fixture-content.ts';
import type { TestUser } from '../support/users.ts';

export function buildItemRequest(overrides: Partial<CreateItemRequest> = {}): CreateItemRequest {
  return {
    examId: EXAM_ID,
    externalId: randomUUID(),
    status: 'published',
    content: buildItemContent(),
    ...overrides,
  };
}

export async function createItem(editor: TestUser, overrides: Partial<CreateItemRequest> = {}) {
  const response = await editor.api.post('/items').send(buildItemRequest(overrides)).expect(200);
  return editorItemSchema.parse(response.body);
}

export async function readItem(editor: TestUser, id: string) {
  return editorItemSchema.parse((await editor.api.get(`/items/${id}`).expect(200)).body);
}

/** Saves `changes` as an editor who has `item` open. */
export function updateItem(editor: TestUser, item: EditorItem, changes: Partial<ItemContent>) {
  return editor.api.put(`/items/${item.id}`).send({
    content: { ...item.content, ...changes },
    status: item.status,
    expectedRevision: item.revision,
    expectedStatus: item.status,
  });
}

export async function searchItems(editor: TestUser, query: Record<string, string | number>) {
  return itemPageSchema.parse((await editor.api.get('/items').query(query).expect(200)).body);
}

export function uploadFile(editor: TestUser, file: Buffer | string, query = {}) {
  return editor.api.post('/items/import').query(query).attach('file', Buffer.from(file), 'upload');
}

export async function downloadFile(editor: TestUser, path: string, examId: string, format: string) {
  const response = await editor.api.get(path).query({ examId, format }).expect(200);
  return Buffer.from(spreadsheetFileSchema.parse(response.body).content, 'base64');
}

/** The cells of a valid single-choice row. */
export function buildRow(overrides: Record<string, string> = {}) {
  return {
    externalId: String(randomUUID()),
    exam: 'NURSING',
    domain: 'A',
    stem: 'Which drug?',
    choiceA: 'Calcium',
    choiceB: 'Potassium',
    correctKeys: 'A',
    rationale: 'It replaces calcium.',
    ...overrides,
  };
}

export function buildCsv(...rows: Record<string, string>[]) {
  return Papa.unparse(rows);
}

/** The style indexes of `buildWorkbook`. */
export const STYLE = { twoDecimals: 1, percent: 2, date: 3, fraction: 4, peso: 5, time: 6 };

const STYLES_XML = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="&quot;₱&quot;#,##0.00"/></numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs>${[0, 2, 9, 16, 12, 164, 20].map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`;

/** A value that starts with `<c` is the XML of its cell; any other is text. */
function buildRowXml(values: string[]) {
  const cells = values.map(value =>
    value.startsWith('<c') ? value : `<c t="inlineStr"><is><t>${value}</t></is></c>`,
  );
  return `<row>${cells.join('')}</row>`;
}

export function buildSheetXml(rows: Record<string, string>[], trailingXml = '') {
  const table = [Object.keys(rows[0] ?? {}), ...rows.map(row => Object.values(row))];
  return `<worksheet><sheetData>${table.map(buildRowXml).join('')}</sheetData>${trailingXml}</worksheet>`;
}

export function buildWorkbook(...sheets: string[]) {
  const sheetList = sheets.map((_, index) => `<sheet r:id="r${index}"/>`);
  const relationships = sheets.map(
    (_, index) => `<Relationship Id="r${index}" Target="sheet${index}.xml"/>`,
  );
  return Buffer.from(
    zipSync(
      {
        'xl/workbook.xml': strToU8(`<workbook><sheets>${sheetList.join('')}</sheets></workbook>`),
        'xl/_rels/workbook.xml.rels': strToU8(
          `<Relationships>${relationships.join('')}</Relationships>`,
        ),
        'xl/styles.xml': strToU8(STYLES_XML),
        ...Object.fromEntries(sheets.map((xml, index) => [`xl/sheet${index}.xml`, strToU8(xml)])),
      },
      { level: 1 },
    ),
  );
}
