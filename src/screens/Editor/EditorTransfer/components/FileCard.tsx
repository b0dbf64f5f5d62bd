import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/atoms/IconButton';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';

interface FileCardProps {
  fileName: string;
  statusText: string;
  canRemove: boolean;
  onRemove: () => void;
}

export function FileCard({
  fileName,
  statusText,
  canRemove,
  onRemove,
}: FileCardProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <ListGroup>
      <ListRow
        icon={FileSpreadsheet}
        iconTone="success"
        title={fileName}
        subtitle={statusText}
        maxLineCount={2}
        action={
          <IconButton
            icon={X}
            label={t('transfer.closeFile')}
            isDisabled={!canRemove}
            onPress={onRemove}
          />
        }
      />
    </ListGroup>
  );
}
