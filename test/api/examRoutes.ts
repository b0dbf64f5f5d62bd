import {
  createSeededRandom,
  selectUpcomingItems,
  UPCOMING_ITEM_COUNT,
} from '../../engine/src/index.ts';
import type { ItemIndex, Schemas } from '../../src/services/api/types';
import { computeProgress, findExam, insertEnrollment, listBank, refuseRequest } from './rows';
import type { InMemoryApi } from './types';

export function addExamRoutes(api: InMemoryApi): void {
  api.addRoute('get', '/exams', (): Schemas['ExamList'] => ({ exams: api.exams }));
  api.addRoute('get', '/exams/{id}', ({ id }) => findExam(api, id));
  api.addRoute('get', '/exams/{id}/item-index', ({ id }): ItemIndex => ({
    contentVersion: findExam(api, id).contentVersion,
    downloadBytes: JSON.stringify(api.items.filter(item => item.examId === id)).length,
    items: listBank(api, id),
  }));

  api.addRoute('get', '/enrollments', ({ account }): Schemas['EnrollmentList'] => ({
    enrollments: account.enrollments.map(enrollment => ({
      ...enrollment,
      contentVersion: findExam(api, enrollment.examId).contentVersion,
    })),
  }));
  api.addRoute<Schemas['CreateEnrollmentRequest']>('post', '/enrollments', ({ account, body }) =>
    insertEnrollment(api, account, body),
  );
  api.addRoute<Schemas['UpdateEnrollmentRequest']>(
    'patch',
    '/enrollments/{id}',
    ({ account, body, id }) => {
      const enrollment = account.enrollments.find(row => row.id === id);
      return Object.assign(enrollment ?? refuseRequest(404, 'not_found'), body);
    },
  );
  api.addRoute('delete', '/enrollments/{id}', ({ account, id }) => {
    account.enrollments = account.enrollments.filter(row => row.id !== id);
  });

  api.addRoute('get', '/items/next', ({ account, query }): Schemas['NextItems'] => {
    const exam = findExam(api, query.examId);
    const retainedIds = query.cachedIds?.split(',') ?? [];
    const openTestItemIds = Object.values(account.sessions).flatMap(({ state, itemIds }) =>
      state === 'submitted' ? [] : itemIds,
    );
    const itemIds = selectUpcomingItems({
      blueprint: exam,
      bank: listBank(api, exam.id).filter(({ id }) => !openTestItemIds.includes(id)),
      progress: computeProgress(account, exam.id),
      now: api.clock.now(),
      random: createSeededRandom(exam.id),
      count: UPCOMING_ITEM_COUNT,
      retainedIds,
    });
    const items = api.items.filter(({ id }) => itemIds.includes(id) && !retainedIds.includes(id));
    return { itemIds, items };
  });
  api.addRoute('get', '/items/lookup', ({ query }): Schemas['ItemList'] => {
    const itemIds = new Set(query.ids?.split(','));
    return { items: api.items.filter(({ id }) => itemIds.has(id)) };
  });
}
