import type { LucideIcon } from 'lucide-react-native';
import Blocks from 'lucide-react-native/icons/blocks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Compass from 'lucide-react-native/icons/compass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { gradeAnswer } from '../../../../../engine/src/index.ts';
import { useAppSelector } from '../../../../hooks/useStore';
import type { TutorIntent } from '../../../../services/api/tutorApi';
import { selectReadiness } from '../../../../store/progress/selectors';
import type { ThreadContext } from '../../../../store/tutor/slice';
import type { RootState } from '../../../../store/types';
import type { Tone } from '../../../../theme';

type SuggestionKey = TutorIntent | 'studyPlan' | 'weakSubject' | 'strategy';

export interface Suggestion {
  label: string;
  description: string;
  message: string;
  icon: LucideIcon;
  tone: Tone;
  intent: TutorIntent | null;
}

const SUGGESTION_ATTRIBUTES: Record<SuggestionKey, Pick<Suggestion, 'icon' | 'tone' | 'intent'>> = {
  whyWrong: { icon: CircleX, tone: 'danger', intent: 'whyWrong' },
  whyRight: { icon: CircleCheck, tone: 'success', intent: 'whyRight' },
  firstPrinciples: { icon: Blocks, tone: 'tutor', intent: 'firstPrinciples' },
  studyPlan: { icon: Compass, tone: 'info', intent: null },
  weakSubject: { icon: Blocks, tone: 'tutor', intent: 'firstPrinciples' },
  strategy: { icon: Lightbulb, tone: 'warning', intent: null },
};

/** The exam's weakest domain if it is the active exam, and otherwise its first. */
function selectSuggestedSubject(state: RootState, examId: string): string | undefined {
  const domains = state.exams.examsById[examId]?.domains ?? [];
  const [weakestDomainId] = selectReadiness(state).weakDomainIds;
  return (domains.find(({ id }) => id === weakestDomainId) ?? domains[0])?.shortName;
}

function listSuggestionKeys({ question }: ThreadContext, subject?: string): SuggestionKey[] {
  if (!question) {
    return subject ? ['studyPlan', 'weakSubject', 'strategy'] : ['strategy'];
  }
  const isWrong = question.answer !== null && !gradeAnswer(question.item, question.answer);
  return isWrong ? ['whyWrong', 'whyRight', 'firstPrinciples'] : ['whyRight', 'firstPrinciples'];
}

export function useSuggestions(context: ThreadContext): Suggestion[] {
  const { t } = useTranslation('tutor', { keyPrefix: 'suggestions' });
  const subject = useAppSelector(state => selectSuggestedSubject(state, context.examId));
  return listSuggestionKeys(context, subject).map(key => ({
    label: t(`${key}.label`),
    description: t(`${key}.description`, { subject }),
    message: t(`${key}.message`, { subject }),
    ...SUGGESTION_ATTRIBUTES[key],
  }));
}
