import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { TextTone } from '../../../theme';

const LEGAL_DOCUMENTS = ['terms', 'privacy', 'disclaimer'] as const;

export function LegalLinks({ tone }: { tone?: TextTone }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'legal' });
  const navigation = useRootNavigation();
  return (
    <Row gap="lg" justify="center" shouldWrap style={{ rowGap: 0 }}>
      {LEGAL_DOCUMENTS.map(document => (
        <Button
          key={document}
          variant="link"
          tone={tone}
          label={t(document)}
          isCompact
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </Row>
  );
}
