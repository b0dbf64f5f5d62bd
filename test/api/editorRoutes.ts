import type {
  EditorBlueprint,
  EditorItem,
  EditorOverview,
  InboxReport,
} from '../../src/services/api/editorApi';
import type { Item, Schemas } from '../../src/services/api/types';
import { addExamRoutes } from './examRoutes';
import { findExam, refuseRequest } from './rows';
import type { InMemoryApi } from './types';

export interface EditorRows {
  items: EditorItem[];
  reports: InboxReport[];
  savedBlueprints: Schemas['SaveBlueprintRequest'][];
}

export function buildEditorItem({ id, examId, revision, ...content }: Item): EditorItem {
  const updatedAt = '2027-01-09T12:00:00.000Z';
  return {
    id,
    examId,
    externalId: id,
    status: 'draft',
    revision,
    updatedAt,
    openReportCount: 0,
    content,
  };
}

function addItemRoutes(api: InMemoryApi, { items }: EditorRows): void {
  const findItem = (id: string) =>
    items.find(item => item.id === id) ?? refuseRequest(404, 'not_found');
  const filterItems = ({ search = '', status }: Record<string, string | undefined>) =>
    items.filter(item => item.content.stem.includes(search) && (!status || item.status === status));

  api.addRoute('get', '/items', ({ query }): Schemas['ItemPage'] => {
    const entries = filterItems(query).map(({ content, ...item }) => ({
      ...content,
      ...item,
      hasSuspectedKey: false,
    }));
    return { items: entries, totalCount: entries.length, nextOffset: null };
  });
  api.addRoute('get', '/items/{id}', ({ id }) => findItem(id));
  api.addRoute('get', '/items/ids', ({ query }): Schemas['ItemIdList'] => ({
    ids: filterItems(query).map(item => item.id),
  }));
  api.addRoute<Schemas['CreateItemRequest']>('post', '/items', ({ body }) => {
    const item = {
      ...buildEditorItem({
        ...body.content,
        id: body.externalId,
        examId: body.examId,
        revision: 1,
      }),
      status: body.status,
    };
    items.push(item);
    return item;
  });
  api.addRoute<Schemas['UpdateItemRequest']>('put', '/items/{id}', ({ id, body }) => {
    const item = findItem(id);
    if (item.revision !== body.expectedRevision) {
      refuseRequest(409, 'conflict');
    }
    return Object.assign(item, {
      content: body.content,
      status: body.status,
      revision: item.revision + 1,
    });
  });
  api.addRoute<Schemas['UpdateItemStatusRequest']>('patch', '/items', ({ body }) => {
    for (const id of body.ids) {
      findItem(id).status = body.status;
    }
    return { changedCount: body.ids.length };
  });
}

export function addEditorRoutes(
  api: InMemoryApi,
  initialRows: Partial<EditorRows> = {},
): EditorRows {
  const rows: EditorRows = { items: [], reports: [], savedBlueprints: [], ...initialRows };
  addItemRoutes(api, rows);
  // A later route wins, and `/items/{id}` must not capture `/items/next`.
  addExamRoutes(api);

  api.addRoute('get', '/editor/overview', ({ account }): EditorOverview => {
    if (!account.user.isEditor) {
      refuseRequest(403, 'editor_required');
    }
    return {
      exams: api.exams,
      itemCounts: api.exams.map(exam => ({
        examId: exam.id,
        status: 'published',
        itemCount: exam.publishedItemCount,
      })),
      openReportCounts: { item: rows.reports.length, tutor: 0 },
      importLimits: { maxRowCount: 20_000, maxFileBytes: 30 * 1024 * 1024 },
    };
  });
  api.addRoute('get', '/exams/{id}/blueprint', ({ id }): EditorBlueprint => {
    const exam = findExam(api, id);
    const domains = exam.domains.map(domain => ({
      ...domain,
      publishedItemCount: api.items.filter(item => item.domainId === domain.id).length,
    }));
    return { ...exam, domains, version: String(exam.passThreshold) };
  });
  api.addRoute<Schemas['SaveBlueprintRequest']>('put', '/exams/{id}/blueprint', ({ id, body }) => {
    if (body.version !== String(findExam(api, id).passThreshold)) {
      refuseRequest(409, 'conflict');
    }
    rows.savedBlueprints.push(body);
    return body;
  });
  api.addRoute('get', '/editor/reports', ({ query }): Schemas['InboxPage'] => {
    const reports = rows.reports.filter(
      ({ kind, resolvedAt }) =>
        kind === query.kind && Boolean(resolvedAt) === Boolean(query.isResolved),
    );
    return { reports, totalCount: reports.length, nextOffset: null };
  });
  api.addRoute<Schemas['UpdateInboxReportRequest']>(
    'patch',
    '/editor/reports/{id}',
    ({ id, body }) => {
      const report = rows.reports.find(row => row.id === id) ?? refuseRequest(404, 'not_found');
      report.resolvedAt = body.isResolved ? new Date(api.clock.now()).toISOString() : null;
    },
  );
  return rows;
}
