import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { IconTile } from '../../../../components/atoms/IconTile';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { NumberedList } from '../../../../components/molecules/NumberedList';
import type { Exam } from '../../../../services/api/types';
import { SpreadsheetRow } from './SpreadsheetRow';

const STEPS = ['fill', 'check', 'publish'] as const;

interface TransferStartProps {
  exam: Exam;
  limitsText: string;
}

export function TransferStart({ exam, limitsText }: TransferStartProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'transfer' });
  return (
    <>
      <HeroCard
        title={t('heading')}
        message={limitsText}
        trailing={<IconTile icon={FileUp} tone="lime" size="large" />}
      />
      <Card>
        <NumberedList
          items={STEPS.map(step => ({
            title: t(`steps.${step}.title`),
            text: t(`steps.${step}.text`),
          }))}
        />
      </Card>
      <ListGroup title={t('downloads', { exam: exam.shortName })}>
        <SpreadsheetRow kind="template" examId={exam.id} />
        <SpreadsheetRow kind="export" examId={exam.id} />
      </ListGroup>
      <ListGroup title={t('codes')} footnote={t('codesFootnote', { code: exam.code })}>
        {exam.domains.map(({ id, shortName, code }) => (
          <ListRow key={id} title={shortName} trailing={<Badge label={code} />} />
        ))}
      </ListGroup>
    </>
  );
}
