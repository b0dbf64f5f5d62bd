import { type ReactElement, useState } from 'react';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { useAppSelector } from '../../../../hooks/useStore';
import type { TutorQuestion } from '../../../../services/api/tutorApi';
import { selectUser } from '../../../../store/account/selectors';
import { selectActiveExam } from '../../../../store/exams/selectors';
import type { ThreadContext } from '../../../../store/tutor/slice';
import { Chat } from './Chat';

const THREAD_ID_NAMESPACE = '8b1f6c0e-52d4-4a37-9c65-0f3e7a9d21b4';

/** Asking again about the same answer to a question continues its thread, on any device. */
function deriveThreadId(userId: string, { item, answer }: TutorQuestion): string {
  const sortedAnswer = Array.isArray(answer) ? [...answer].sort() : answer;
  const name = JSON.stringify([userId, item.id, item.revision, sortedAnswer]);
  return deriveUuid(name, THREAD_ID_NAMESPACE);
}

export function NewChat({ question }: Pick<ThreadContext, 'question'>): ReactElement {
  const userId = useAppSelector(state => selectUser(state).id);
  const examId = useAppSelector(state => question?.item.examId ?? selectActiveExam(state).id);
  const [context] = useState(() => ({
    threadId: question ? deriveThreadId(userId, question) : createUuid(),
    examId,
    question,
  }));
  return <Chat context={context} />;
}
