import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/atoms/Chip';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../services/api/types';
import { ReportProblemButton } from '../../common/ReportProblemButton';
import { buildFlashcardContent } from '../buildFlashcardContent';

export function RationaleActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();

  function openFlashcardEditor(): void {
    navigation.navigate('FlashcardEditor', { initialContent: buildFlashcardContent(item) });
  }

  return (
    <>
      <Chip icon={Layers} label={t('actions.makeFlashcard')} onPress={openFlashcardEditor} />
      <ReportProblemButton item={item} />
    </>
  );
}
