import type { Schemas } from '../../src/services/api/types';
import { refuseRequest } from './rows';
import type { InMemoryApi } from './types';

export function addLibraryRoutes(api: InMemoryApi): void {
  api.addRoute<Schemas['SaveFlashcardRequest']>(
    'put',
    '/flashcards/{id}',
    ({ account, body, id }) => {
      account.flashcards[id] = { ...body, id };
    },
  );
  api.addRoute('delete', '/flashcards/{id}', ({ account, id }) => {
    account.flashcards[id] = null;
  });

  api.addRoute<Schemas['SaveCustomSetRequest']>(
    'put',
    '/custom-sets/{id}',
    ({ account, body, id }) => {
      account.customSets[id] = { ...body, id };
    },
  );
  api.addRoute('delete', '/custom-sets/{id}', ({ account, id }) => {
    account.customSets[id] = null;
  });

  api.addRoute<Schemas['SaveBookmarkRequest']>(
    'put',
    '/bookmarks/{itemId}',
    ({ account, body, id: itemId }) => {
      const { examId } =
        api.items.find(({ id }) => id === itemId) ?? refuseRequest(404, 'not_found');
      account.bookmarks[itemId] = body.isBookmarked
        ? { itemId, examId, updatedAt: body.updatedAt }
        : null;
    },
  );

  api.addRoute<Schemas['CreateItemReportRequest']>('post', '/item-reports', ({ account, body }) => {
    account.itemReports.push(body);
  });
}
