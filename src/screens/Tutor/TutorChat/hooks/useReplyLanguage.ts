import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import type { TutorLanguage } from '../../../../services/api/tutorApi';
import { selectUnsentMessage } from '../../../../store/tutor/selectors';
import { type ThreadContext, tutorLanguageChanged } from '../../../../store/tutor/slice';

export interface ReplyLanguage {
  language: TutorLanguage;
  isTaglishEligible: boolean;
  changeLanguage: (language: TutorLanguage) => void;
}

export function useReplyLanguage(
  { examId, threadId }: ThreadContext,
  threadLanguage?: TutorLanguage,
): ReplyLanguage {
  const dispatch = useAppDispatch();
  const exam = useAppSelector(state => state.exams.examsById[examId]);
  const initialLanguage = useAppSelector(
    state =>
      selectUnsentMessage(state, threadId)?.language ??
      threadLanguage ??
      state.tutor.preferredLanguage,
  );
  const [selectedLanguage, setSelectedLanguage] = useState(initialLanguage);
  // The phone lacks the exam of an old thread once the learner has removed that exam.
  const isTaglishEligible = exam?.taglishEligible ?? threadLanguage === 'taglish';

  function changeLanguage(language: TutorLanguage): void {
    setSelectedLanguage(language);
    dispatch(tutorLanguageChanged(language));
  }

  return {
    language: isTaglishEligible ? selectedLanguage : 'en',
    isTaglishEligible,
    changeLanguage,
  };
}
