import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { SelectionMark } from '../../../../components/atoms/SelectionMark';
import { Text } from '../../../../components/atoms/Text';
import { createStyles } from '../../../../theme';
import { FormTextField } from '../../components/FormTextField';
import type { ItemValues } from '../itemValues';

interface ChoiceCardProps {
  control: Control<ItemValues>;
  index: number;
  choiceKey: string;
  isMultiple: boolean;
  isCorrect: boolean;
  canRemove: boolean;
  onToggle: () => void;
  onRemove: () => void;
}

export function ChoiceCard({
  control,
  index,
  choiceKey: key,
  isMultiple,
  isCorrect,
  canRemove,
  onToggle,
  onRemove,
}: ChoiceCardProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'form' });
  const styles = useStyles();
  return (
    <Card padding="compact" style={[styles.card, isCorrect && styles.correctCard]}>
      <Row style={styles.header}>
        <Pressable
          role={isMultiple ? 'checkbox' : 'radio'}
          label={t('markCorrect', { key })}
          aria-checked={isCorrect}
          onPress={onToggle}
          style={styles.toggle}
        >
          <SelectionMark isSelected={isCorrect} shape={isMultiple ? 'square' : 'circle'} />
          <Text variant="bodyStrong" tone="heading">
            {t('choice', { key })}
          </Text>
          {isCorrect && <Badge label={t('correct')} tone="success" />}
        </Pressable>
        {canRemove && (
          <IconButton
            icon={Trash}
            tone="muted"
            label={t('removeChoice', { key })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FormTextField
        control={control}
        name={`choices.${index}.text`}
        label={t('choice', { key })}
        placeholder={t('choicePlaceholder')}
        isLabelHidden
        isCapsule
        multiline
      />
      <FormTextField
        control={control}
        name={`choices.${index}.explanation`}
        label={t('explanation', { key })}
        placeholder={t(isCorrect ? 'whyRight' : 'whyWrong')}
        isCapsule
        multiline
      />
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing, tones }) => ({
  card: { paddingTop: spacing.xs },
  correctCard: { borderColor: tones.success.solid },
  header: { marginRight: -spacing.sm, marginBottom: -spacing.sm },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
}));
