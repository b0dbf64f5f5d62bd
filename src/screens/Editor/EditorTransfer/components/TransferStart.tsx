import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { NumberedList } from '../../../../components/molecules/NumberedList';
import type { Exam } from '../../../../services/api/types';
import { DownloadRow } from './DownloadRow';

const STEPS = ['fill', 'check', 'publish'] as const;

interface TransferStartProps {
  exam: Exam;
  limitsText: string;
}

export function TransferStart({ exam, limitsText }: TransferStartProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'transfer' });
  return (
    <>
      <Card variant="navy">
        <Row gap="md">
          <IconTile icon={FileUp} tone="lime" size="large" />
          <Stack gap="xs" isFlexible>
            <Text role="heading" variant="heading" tone="onNavy">
              {t('heading')}
            </Text>
            <Text variant="caption" tone="onNavyMuted">
              {limitsText}
            </Text>
          </Stack>
        </Row>
      </Card>
      <Card>
        <NumberedList
          items={STEPS.map(step => ({
            title: t(`steps.${step}.title`),
            text: t(`steps.${step}.text`),
          }))}
        />
      </Card>
      <ListGroup title={t('downloads', { exam: exam.shortName })}>
        <DownloadRow kind="template" examId={exam.id} />
        <DownloadRow kind="export" examId={exam.id} />
      </ListGroup>
      <ListGroup title={t('codes')} footnote={t('codesFootnote', { code: exam.code })}>
        {exam.domains.map(({ id, shortName, code }) => (
          <ListRow key={id} title={shortName} trailing={<Badge label={code} />} />
        ))}
      </ListGroup>
    </>
  );
}
