import Calculator from 'lucide-react-native/icons/calculator';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../atoms/Chip';
import { Text } from '../../atoms/Text';
import { ChipRow } from '../../molecules/ChipRow';
import { CalculatorSheet } from './calculator/CalculatorSheet';
import { LabValuesSheet } from './LabValuesSheet';

export interface ExamTools {
  calculator?: 'none' | 'basic' | 'scientific';
  hasLabValues?: boolean;
}

interface QuestionToolsProps extends ExamTools {
  canCrossOut: boolean;
  isCrossOutMode: boolean;
  onToggleCrossOutMode: () => void;
  /** Shown under the tools. */
  actions?: ReactNode;
}

export function QuestionTools({
  calculator = 'none',
  hasLabValues = false,
  canCrossOut,
  isCrossOutMode,
  onToggleCrossOutMode,
  actions,
}: QuestionToolsProps): ReactElement | null {
  const { t } = useTranslation('question');
  const [openTool, setOpenTool] = useState<'calculator' | 'labValues' | null>(null);
  const hasCalculator = calculator !== 'none';
  const closeTool = (): void => setOpenTool(null);
  if (!canCrossOut && !hasCalculator && !hasLabValues && !actions) {
    return null;
  }

  return (
    <View>
      <ChipRow>
        {canCrossOut && (
          <Chip
            icon={Strikethrough}
            label={t('crossOut.title')}
            isSelected={isCrossOutMode}
            onPress={onToggleCrossOutMode}
          />
        )}
        {hasCalculator && (
          <Chip
            icon={Calculator}
            label={t('calculator.title')}
            onPress={() => setOpenTool('calculator')}
          />
        )}
        {hasLabValues && (
          <Chip
            icon={FlaskConical}
            label={t('labValues.title')}
            onPress={() => setOpenTool('labValues')}
          />
        )}
      </ChipRow>
      {isCrossOutMode && (
        <Text variant="caption" accessibilityLiveRegion="polite">
          {t('crossOut.hint')}
        </Text>
      )}
      {actions}
      <CalculatorSheet
        isOpen={openTool === 'calculator'}
        onClose={closeTool}
        isScientific={calculator === 'scientific'}
      />
      <LabValuesSheet isOpen={openTool === 'labValues'} onClose={closeTool} />
    </View>
  );
}
