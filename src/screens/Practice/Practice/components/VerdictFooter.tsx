import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MS_PER_DAY } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { DoubleTapGuard } from '../../../../components/atoms/DoubleTapGuard';
import { FadeInView } from '../../../../components/atoms/FadeInView';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useAnnouncement } from '../../../../components/atoms/useAnnouncement';
import { Footer } from '../../../../components/organisms/Footer';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { formatInterval } from '../../../../i18n/formatters';
import { selectNow } from '../../../../store/clock/selectors';
import { advancePractice } from '../../../../store/practice/stepThunks';
import type { QuestionStep } from '../../../../store/practice/types';
import { AskTutorButton } from '../../components/AskTutorButton';
import type { Verdict } from '../hooks/useAnswerCheck';

interface VerdictFooterProps {
  /** Its `outcome`, which has the next review, arrives a frame after the footer is shown. */
  step: QuestionStep;
  verdict: Verdict;
}

export const VerdictFooter = memo(function VerdictFooter({
  step: { item, outcome },
  verdict: { answer, isCorrect },
}: VerdictFooterProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const dispatch = useAppDispatch();
  const reviewDueAt = outcome?.reviewDueAt ?? null;
  const now = useAppSelector(selectNow);
  const interval = reviewDueAt === null ? null : formatInterval((reviewDueAt - now) / MS_PER_DAY);
  const tone = isCorrect ? 'success' : 'danger';
  const verdictText = t(isCorrect ? 'verdict.correct' : 'verdict.wrong');
  const nextReviewText = interval === null ? '' : t('verdict.nextReview', { interval });

  useAnnouncement(outcome && `${verdictText}. ${nextReviewText}`.trim());

  return (
    <Footer tone={tone}>
      <Row shouldWrap gap="xs" justify="space-between">
        <Row>
          <Icon icon={isCorrect ? CircleCheck : CircleX} size={24} tone={tone} />
          <Text role="heading" variant="heading" tone={tone}>
            {verdictText}
          </Text>
        </Row>
        {interval !== null && (
          <FadeInView>
            <Text variant="caption" tone={tone}>
              {nextReviewText}
            </Text>
          </FadeInView>
        )}
      </Row>
      <DoubleTapGuard>
        <Row>
          <AskTutorButton item={item} answer={answer} />
          <Button
            isFlexible
            variant="navy"
            label={t('common:next')}
            onPress={() => dispatch(advancePractice())}
          />
        </Row>
      </DoubleTapGuard>
    </Footer>
  );
});
