import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../../../components/atoms/Row';
import { ChipRow } from '../../../../components/molecules/ChipRow';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { MarkdownText } from '../../../../components/organisms/markdown/MarkdownText';
import { PassageCard } from '../../../../components/organisms/question/PassageCard';
import type { Item } from '../../../../services/api/types';
import type { HiddenKeyReason } from '../../../../store/practice/selectors';
import { useTheme } from '../../../../theme';
import { DomainBadge } from '../../../common/DomainBadge';
import { HiddenKeyNotice } from '../../../common/HiddenKeyNotice';
import { ReportProblemButton } from '../../../common/ReportProblemButton';

interface QuestionPreviewProps {
  item: Item;
  reason: HiddenKeyReason;
}

/** A read-only question without its key, explanations or rationale. */
export function QuestionPreview({ item, reason }: QuestionPreviewProps): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'detail' });
  const { spacing } = useTheme();
  return (
    <>
      <HiddenKeyNotice reason={reason} />
      <Row>
        <DomainBadge domainId={item.domainId} />
      </Row>
      {item.passage && <PassageCard title={item.passage.title} text={item.passage.text} />}
      <MarkdownText text={item.stem} variant="stem" />
      {item.choices.length > 0 && (
        <ListGroup title={t('choices')}>
          {item.choices.map(({ key, text }) => (
            <View key={key} style={{ paddingVertical: spacing.md }}>
              <MarkdownText text={text} variant="choice" />
            </View>
          ))}
        </ListGroup>
      )}
      <ChipRow>
        <ReportProblemButton item={item} />
      </ChipRow>
    </>
  );
}
