import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useTheme } from '../../../theme';

const LINKED_DOCUMENTS = ['terms', 'privacy'] as const;

export function RenewalTerms(): ReactElement {
  const { t } = useTranslation('paywall');
  const { spacing } = useTheme();
  const navigation = useRootNavigation();
  return (
    <Stack gap="none">
      <Text variant="footnote" align="center">
        {t('renewal')}
      </Text>
      <Row gap="lg" justify="center" style={{ marginVertical: -spacing.md }}>
        {LINKED_DOCUMENTS.map(document => (
          <Button
            key={document}
            variant="link"
            isCompact
            label={t(document)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Row>
    </Stack>
  );
}
