import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Pressable } from '../../../../components/atoms/Pressable';
import { SelectionMark } from '../../../../components/atoms/SelectionMark';
import { Text } from '../../../../components/atoms/Text';
import { ExamIconTile } from '../../../../components/molecules/ExamIconTile';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import type { NewEnrollment } from '../../../../services/api/enrollmentsApi';
import { selectEnrolledExams } from '../../../../store/exams/selectors';
import { createStyles } from '../../../../theme';
import type { CatalogEntry } from '../catalogEntries';
import { SelectionOptions } from './SelectionOptions';

interface CatalogCardProps {
  entry: CatalogEntry;
  selection: NewEnrollment | null;
  onChange: (selection: NewEnrollment | null) => void;
}

export function CatalogCard({ entry, selection, onChange }: CatalogCardProps): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'picker' });
  const navigation = useRootNavigation();
  const styles = useStyles();
  const enrolledExamIds = useAppSelector(selectEnrolledExams).map(({ exam }) => exam.id);

  // A selected exam reaches the store while it is being saved, and must still look selected.
  const availableExams = entry.exams.filter(
    ({ id }) => id === selection?.examId || !enrolledExamIds.includes(id),
  );
  const isAdded = availableExams.length === 0;
  const exam =
    availableExams.find(({ id }) => id === selection?.examId) ??
    availableExams[0] ??
    entry.exams[0];
  const levelNames = availableExams.map(({ family }) => family?.levelName);
  const subtitle = levelNames.length > 1 ? levelNames.join(t('levelSeparator')) : exam.tagline;

  return (
    <Card variant={selection ? 'selected' : 'plain'} padding="none">
      <View style={styles.summary}>
        <Pressable
          role="checkbox"
          label={entry.name}
          accessibilityHint={isAdded ? t('added') : subtitle}
          aria-checked={isAdded || selection !== null}
          isDisabled={isAdded}
          onPress={() => onChange(selection ? null : { examId: exam.id, targetDate: null })}
          style={styles.checkbox}
        >
          <ExamIconTile field={exam.field} />
          <View style={styles.labels}>
            <Text variant="bodyStrong">{entry.name}</Text>
            <Text variant="caption" tone={isAdded ? 'success' : 'muted'}>
              {isAdded ? t('added') : subtitle}
            </Text>
          </View>
          {isAdded ? (
            <Icon icon={Check} size={22} tone="success" />
          ) : (
            <SelectionMark isSelected={selection !== null} shape="square" />
          )}
        </Pressable>
        <View style={styles.detailButton}>
          <IconButton
            icon={Info}
            tone="muted"
            label={t('about', { exam: entry.name })}
            onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}
          />
        </View>
      </View>
      {selection && (
        <SelectionOptions
          exam={exam}
          levels={availableExams}
          selection={selection}
          onChange={onChange}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { justifyContent: 'center' },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  // Pressables cannot nest, so the detail button lies over the space that this margin leaves.
  labels: { flex: 1, marginRight: spacing.xxl },
  detailButton: { position: 'absolute', right: spacing.xxl + spacing.sm },
}));
