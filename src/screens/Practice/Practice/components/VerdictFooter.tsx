import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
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
import type { Item } from '../../../../services/api/types';
import { selectNow } from '../../../../store/clock/selectors';
import { advancePractice } from '../../../../store/practice/stepThunks';
import type { QuestionOutcome } from '../../../../store/practice/types';
import { AskTutorButton } from '../../components/AskTutorButton';

interface VerdictFooterProps {
  item: Item;
  outcome: QuestionOutcome;
}

export function VerdictFooter({ item, outcome }: VerdictFooterProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const dispatch = useAppDispatch();
  const { answer, isCorrect, reviewDueAt } = outcome;
  const interval = useAppSelector(state =>
    reviewDueAt === null ? null : formatInterval((reviewDueAt - selectNow(state)) / MS_PER_DAY),
  );
  const tone = isCorrect ? 'success' : 'danger';
  const verdict = t(isCorrect ? 'verdict.correct' : 'verdict.wrong');
  const nextReviewText = interval === null ? '' : t('verdict.nextReview', { interval });

  useAnnouncement(`${verdict}. ${nextReviewText}`.trim());

  return (
    <Footer tone={tone}>
      <FadeInView>
        <Row shouldWrap gap="xs" justify="space-between">
          <Row>
            <Icon icon={isCorrect ? CircleCheck : CircleX} size={24} tone={tone} />
            <Text role="heading" variant="heading" tone={tone}>
              {verdict}
            </Text>
          </Row>
          <Text variant="caption" tone={tone}>
            {nextReviewText}
          </Text>
        </Row>
      </FadeInView>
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
}
