import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetVisibilityProps } from '../../Sheet';
import { CalculatorDisplay } from './CalculatorDisplay';
import { CalculatorKeypad } from './CalculatorKeypad';
import { applyCalculatorKey, INITIAL_CALCULATOR_STATE } from './calculatorState';

interface CalculatorSheetProps extends SheetVisibilityProps {
  isScientific: boolean;
}

/** Keeps its expression while closed, so the learner can look back at the question. */
export function CalculatorSheet({
  isScientific,
  ...visibilityProps
}: CalculatorSheetProps): ReactElement {
  const { t } = useTranslation('question');
  const [state, pressKey] = useReducer(applyCalculatorKey, INITIAL_CALCULATOR_STATE);
  return (
    <Sheet
      {...visibilityProps}
      title={t('calculator.title')}
      pinnedContent={<CalculatorDisplay {...state} />}
    >
      <CalculatorKeypad
        isScientific={isScientific}
        angleUnit={state.angleUnit}
        onPressKey={pressKey}
      />
    </Sheet>
  );
}
