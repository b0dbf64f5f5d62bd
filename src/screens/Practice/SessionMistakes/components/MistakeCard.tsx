import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Divider } from '../../../../components/atoms/Divider';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { isCertain } from '../../../../store/practice/runResults';
import type { AnsweredStep } from '../../../../store/practice/types';
import { formatAnswer, formatCorrectAnswer } from '../../../../utils/formatAnswer';
import { QuestionCard } from '../../../common/QuestionCard';

function AnswerLine({ text, isCorrect }: { text: string; isCorrect: boolean }): ReactElement {
  const tone = isCorrect ? 'success' : 'danger';
  return (
    <Row>
      <Icon icon={isCorrect ? CircleCheck : CircleX} size={19} tone={tone} />
      <Text variant="note" tone={tone} numberOfLines={3} style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

export function MistakeCard({ step }: { step: AnsweredStep }): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'mistakes' });
  const { item, outcome, choiceOrder } = step;
  const answer = convertMarkdownToText(formatAnswer(item, outcome.answer));
  const correctAnswer = convertMarkdownToText(formatCorrectAnswer(item));
  return (
    <QuestionCard
      question={{ item, answer: outcome.answer, choiceOrder }}
      description={t('description', { answer, correctAnswer })}
      badge={isCertain(step) && <Badge tone="warning" icon={Zap} label={t('certain')} />}
    >
      <Divider />
      <Stack gap="sm">
        <AnswerLine text={answer} isCorrect={false} />
        <AnswerLine text={correctAnswer} isCorrect />
      </Stack>
    </QuestionCard>
  );
}
