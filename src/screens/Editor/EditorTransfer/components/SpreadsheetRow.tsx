import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '../../../../components/atoms/Spinner';
import { ListRow } from '../../../../components/molecules/ListRow';
import { OptionSheet } from '../../../../components/organisms/OptionSheet';
import { useShareSpreadsheet } from '../../hooks/useSpreadsheets';

const FORMATS = ['xlsx', 'csv'] as const;

interface SpreadsheetRowProps {
  kind: 'export' | 'template';
  examId: string;
}

export function SpreadsheetRow({ kind, examId }: SpreadsheetRowProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'transfer' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending } = useShareSpreadsheet(kind);
  return (
    <>
      <ListRow
        icon={kind === 'export' ? FileDown : FileSpreadsheet}
        iconTone={kind === 'export' ? 'info' : 'success'}
        title={t(`${kind}.title`)}
        subtitle={t(`${kind}.subtitle`)}
        trailing={isPending && <Spinner />}
        isDisabled={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={t('format.label')}
        options={FORMATS.map(value => ({
          value,
          label: t(`format.${value}`),
          description: t(`format.${value}Hint`),
        }))}
        value={null}
        onChange={format => mutate({ examId, format })}
      />
    </>
  );
}
