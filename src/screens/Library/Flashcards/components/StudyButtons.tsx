import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shuffleList } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { useStartPractice } from '../../../../hooks/useStartPractice';
import { startFlashcards } from '../../../../store/practice/queueThunks';
import type { FlashcardEntry } from '../hooks/useFlashcardEntries';

interface StudyButtonsProps {
  entries: FlashcardEntry[];
  isFiltered: boolean;
}

export function StudyButtons({ entries, isFiltered }: StudyButtonsProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'flashcards' });
  const { startPractice } = useStartPractice();
  const dueEntries = entries.filter(({ isDue }) => isDue);

  function startStudy(selectedEntries: FlashcardEntry[]): void {
    startPractice(startFlashcards(shuffleList(selectedEntries, Math.random).map(({ id }) => id)));
  }

  if (isFiltered) {
    return (
      <Button
        label={t('studyResults', { count: entries.length })}
        onPress={() => startStudy(entries)}
      />
    );
  }
  return (
    <Row>
      {dueEntries.length < entries.length && (
        <Button
          isFlexible
          variant="outline"
          label={t('studyAll')}
          onPress={() => startStudy(entries)}
        />
      )}
      {dueEntries.length > 0 && (
        <Button
          isFlexible
          label={t('studyDue', { count: dueEntries.length })}
          onPress={() => startStudy(dueEntries)}
        />
      )}
    </Row>
  );
}
