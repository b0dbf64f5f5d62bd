import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/atoms/Chip';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../services/api/types';
import { buildFlashcardContent } from './buildFlashcardContent';
import { ReportSheet } from './ReportSheet';

export function RationaleActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();
  const [isReportOpen, setIsReportOpen] = useState(false);

  function openFlashcardEditor(): void {
    navigation.navigate('FlashcardEditor', { initialContent: buildFlashcardContent(item) });
  }

  return (
    <>
      <Chip icon={Layers} label={t('actions.makeFlashcard')} onPress={openFlashcardEditor} />
      <Chip icon={Flag} label={t('actions.report')} onPress={() => setIsReportOpen(true)} />
      <ReportSheet item={item} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}
