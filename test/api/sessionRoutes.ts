import {
  assembleTest,
  computeReadiness,
  createSeededRandom,
  isAnswerCleared,
  isProActive,
  mergeTestAnswers,
  scoreTest,
} from '../../engine/src/index.ts';
import type { Item, Schemas, Session, SessionDetail } from '../../src/services/api/types';
import { buildAttemptEvent } from '../../src/store/progress/attemptEvent';
import { formatIsoTime } from '../../src/utils/localDate';
import { computeProgress, findExam, listBank, refuseRequest } from './rows';
import type { Account, InMemoryApi } from './types';

const MS_PER_MINUTE = 60_000;

function listSessionItems(api: InMemoryApi, session: Session): Item[] {
  return session.itemIds.flatMap(itemId => api.items.find(({ id }) => id === itemId) ?? []);
}

function buildDetail(api: InMemoryApi, session: Session): SessionDetail {
  return {
    session,
    items: listSessionItems(api, session),
    serverTime: formatIsoTime(api.clock.now()),
  };
}

function buildSession(
  api: InMemoryApi,
  account: Account,
  request: Schemas['CreateSessionRequest'],
): Session {
  const { examId, kind, sectionCode = null } = request;
  const now = api.clock.now();
  const session: Session = {
    startedAt: formatIsoTime(now),
    ...request,
    state: 'active',
    endsAt: null,
    submittedAt: null,
    sectionCode,
    isShortened: false,
    itemIds: [],
    flagged: [],
    answers: [],
    score: null,
    band: null,
    result: null,
    previousScore: null,
  };
  if (kind !== 'diagnostic' && kind !== 'mock') {
    return session;
  }

  const { itemIds, isShortened, minutes } = assembleTest({
    blueprint: findExam(api, examId),
    bank: listBank(api, examId),
    seenItems: computeProgress(account, examId).seenItems,
    kind,
    sectionCode,
    random: createSeededRandom(examId),
  });
  const endsAt = kind === 'mock' ? formatIsoTime(now + minutes * MS_PER_MINUTE) : null;
  return { ...session, itemIds, isShortened, endsAt };
}

function scoreSession(api: InMemoryApi, account: Account, session: Session): void {
  const { examId, answers } = session;
  const items = listSessionItems(api, session);
  for (const answer of answers) {
    const item = items.find(({ id }) => id === answer.itemId);
    if (item) {
      account.events.push({ ...buildAttemptEvent(item, answer, session.kind), examId });
    }
  }
  const blueprint = findExam(api, examId);
  const { estimatedScore, forecast } = computeReadiness({
    blueprint,
    bank: listBank(api, examId),
    progress: computeProgress(account, examId),
    now: api.clock.now(),
  });
  const passProbability = forecast?.passProbability ?? null;
  const result = { ...scoreTest({ blueprint, items, answers, passProbability }), estimatedScore };
  Object.assign(session, { result, score: result.score, band: result.band });
}

function updateDiagnosticState(account: Account, session: Session): void {
  const enrollment = account.enrollments.find(({ examId }) => examId === session.examId);
  if (!enrollment || session.kind !== 'diagnostic') {
    return;
  }
  enrollment.diagnosticSessionId = session.id;
  enrollment.diagnosticState = session.state === 'submitted' ? 'done' : 'inProgress';
}

export function addSessionRoutes(api: InMemoryApi): void {
  api.addRoute<Schemas['CreateSessionRequest']>('post', '/sessions', ({ account, body }) => {
    if (body.kind === 'mock' && !isProActive(account.entitlement, api.clock.now())) {
      refuseRequest(403, 'pro_required');
    }
    const openTest = Object.values(account.sessions).find(
      ({ examId, itemIds, kind, state }) =>
        examId === body.examId && kind === body.kind && itemIds.length > 0 && state !== 'submitted',
    );
    const session = openTest ?? (account.sessions[body.id] ??= buildSession(api, account, body));
    updateDiagnosticState(account, session);
    return buildDetail(api, session);
  });

  api.addRoute('get', '/sessions/{id}', ({ account, id }) =>
    buildDetail(api, account.sessions[id] ?? refuseRequest(404, 'not_found')),
  );

  api.addRoute<Schemas['UpdateSessionRequest']>(
    'patch',
    '/sessions/{id}',
    ({ account, body, id }) => {
      const session = account.sessions[id] ?? refuseRequest(404, 'not_found');
      if (session.state === 'submitted') {
        return session;
      }
      const drafts = mergeTestAnswers(session.answers, body.answers ?? []);
      const answers =
        body.state === 'submitted' ? drafts.filter(draft => !isAnswerCleared(draft)) : drafts;
      Object.assign(session, body, { answers });
      if (body.state === 'submitted' && session.itemIds.length > 0) {
        scoreSession(api, account, session);
      }
      updateDiagnosticState(account, session);
      return session;
    },
  );
}
