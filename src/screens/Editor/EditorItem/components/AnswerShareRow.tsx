import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { SplitRow } from '../../../../components/molecules/SplitRow';
import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { formatPercent } from '../../../../i18n/formatters';
import type { ItemContent } from '../../../../services/api/editorApi';
import type { Schemas } from '../../../../services/api/types';

interface AnswerShareRowProps {
  answerShare: Schemas['AnswerShare'];
  content: ItemContent;
  isSuspectedKey: boolean;
}

export function AnswerShareRow({
  answerShare,
  content,
  isSuspectedKey,
}: AnswerShareRowProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'statistics' });
  const { answer, isCorrect, share, strongShare } = answerShare;
  const choice = content.choices.find(({ key }) => key === answer);
  const label = choice
    ? `${answer}. ${convertMarkdownToText(choice.text)}`
    : `${answer} ${content.unit ?? ''}`.trim();
  const distractorTone = isSuspectedKey ? 'warning' : 'neutral';

  return (
    <Stack gap="xs">
      <SplitRow
        align="flex-end"
        trailing={
          <Row>
            {isCorrect && <Badge label={t('key')} tone="success" />}
            <Text variant="bodyStrong" tone="heading" isTabular>
              {formatPercent(share)}
            </Text>
          </Row>
        }
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {label}
        </Text>
      </SplitRow>
      <ProgressBar
        label={label}
        value={share}
        marker={strongShare}
        tone={isCorrect ? 'success' : distractorTone}
      />
      {strongShare !== null && (
        <Text variant="caption" tone={isSuspectedKey ? 'warning' : 'muted'}>
          {t('strongShare', { share: formatPercent(strongShare) })}
        </Text>
      )}
    </Stack>
  );
}
