import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import documents from '../../../legal/documents.json';
import { Card } from '../../components/atoms/Card';
import { IconTile } from '../../components/atoms/IconTile';
import { Row } from '../../components/atoms/Row';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';
import { Screen } from '../../components/templates/Screen';
import { formatDate } from '../../i18n/formatters';
import type { RouteProps } from '../../navigation/types';
import { useTheme } from '../../theme';
import { DOCUMENT_ICONS } from '../common/documentIcons';

export function LegalScreen({ navigation, route }: RouteProps<'Legal'>): ReactElement {
  const { t } = useTranslation('settings');
  const { spacing } = useTheme();
  const { title, updatedOn, summary, sections } = documents[route.params.document];

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Card variant="navy">
        <Row justify="space-between" shouldWrap>
          <IconTile icon={DOCUMENT_ICONS[route.params.document]} tone="lime" />
          <Text variant="caption" tone="onNavyMuted">
            {t('legal.updated', { date: formatDate(updatedOn, 'PP') })}
          </Text>
        </Row>
        <Text variant="stem" tone="onNavy">
          {summary}
        </Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Stack
          key={heading}
          gap="sm"
          style={{ paddingTop: spacing.md, paddingHorizontal: spacing.xs }}
        >
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} variant="reading" selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
    </Screen>
  );
}
