import type { ReactElement } from 'react';

import documents from '../../../legal/documents.json';
import { ListRow } from '../../components/molecules/ListRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { LegalDocumentName } from '../../navigation/routes/legalRoutes';
import { DOCUMENT_ICONS } from './documentIcons';

export function LegalRow({ document }: { document: LegalDocumentName }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={DOCUMENT_ICONS[document]}
      iconTone="neutral"
      title={documents[document].title}
      onPress={() => navigation.navigate('Legal', { document })}
    />
  );
}
