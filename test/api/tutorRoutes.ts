import { TUTOR_DAILY_MESSAGE_LIMIT } from '../../engine/src/index.ts';
import type {
  TutorEvent,
  TutorExchange,
  TutorQuota,
  TutorReport,
  TutorThreadDetail,
} from '../../src/services/api/tutorApi';
import type { Schemas } from '../../src/services/api/types';
import { formatIsoTime } from '../../src/utils/localDate';
import { refuseRequest } from './rows';
import type { InMemoryApi } from './types';

type MessageRequest = Schemas['SendTutorMessageRequest'];

export const TUTOR_REPLIES = {
  en: 'Calcium falls after thyroid surgery.',
  taglish: 'Bumababa kasi ang calcium pagkatapos ng surgery.',
};

interface TutorRows {
  messages: { request: MessageRequest; exchange: TutorExchange }[];
  reports: TutorReport[];
  quota: TutorQuota;
}

export function formatEvents(events: TutorEvent[]): string {
  return events.map(event => `${JSON.stringify(event)}\n`).join('');
}

function buildExchange({ id, text, language }: MessageRequest, createdAt: string): TutorExchange {
  const fields = { isTruncated: false, createdAt };
  return {
    message: { id, role: 'user', text, ...fields },
    reply: { id: `reply-${id}`, role: 'tutor', text: TUTOR_REPLIES[language], ...fields },
  };
}

/** Adds the tutor's routes and returns their rows, newest message first. */
export function addTutorRoutes(api: InMemoryApi): TutorRows {
  const rows: TutorRows = {
    messages: [],
    reports: [],
    quota: { remainingCount: TUTOR_DAILY_MESSAGE_LIMIT, resetsAt: '2027-01-11T00:00:00.000Z' },
  };

  function listMessages(threadId: string) {
    return rows.messages.filter(({ request }) => request.threadId === threadId);
  }

  function getThreadDetail(id: string): TutorThreadDetail {
    const { request, exchange } = listMessages(id).at(-1) ?? refuseRequest(404, 'not_found');
    const { examId, itemId = null, answer = null, language, text } = request;
    const { text: preview, createdAt } = exchange.reply;
    const item = api.items.find(candidate => candidate.id === itemId);
    const title = item?.stem ?? text;
    return {
      thread: { id, examId, itemId, language, title, preview, createdAt, updatedAt: createdAt },
      question: item ? { item, answer } : null,
    };
  }

  api.addRoute<MessageRequest>('post', '/tutor/messages', ({ body }) => {
    const exchange = buildExchange(body, formatIsoTime(api.clock.now()));
    if (!rows.messages.some(({ request }) => request.id === body.id)) {
      rows.messages.unshift({ request: body, exchange });
      rows.quota.remainingCount -= 1;
    }
    return formatEvents([{ type: 'done', exchange, quota: rows.quota }]);
  });
  api.addRoute('get', '/tutor/quota', () => rows.quota);
  api.addRoute('get', '/tutor/threads', () => {
    const threadIds = new Set(rows.messages.map(({ request }) => request.threadId));
    return { threads: [...threadIds].map(id => getThreadDetail(id).thread), nextCursor: null };
  });
  api.addRoute('get', '/tutor/threads/{id}', ({ id }) => getThreadDetail(id));
  api.addRoute('get', '/tutor/threads/{id}/exchanges', ({ id }) => ({
    exchanges: listMessages(id).map(({ exchange }) => exchange),
    nextCursor: null,
  }));
  api.addRoute('delete', '/tutor/threads/{id}', ({ id }) => {
    rows.messages = rows.messages.filter(({ request }) => request.threadId !== id);
  });
  api.addRoute<TutorReport>('post', '/tutor/reports', ({ body }) => {
    rows.reports.push(body);
  });
  return rows;
}
