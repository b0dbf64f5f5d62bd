import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Keypad } from '../../../molecules/Keypad';
import { createBasicKeys, createScientificKeys } from './calculatorKeys';
import type { AngleUnit } from './evaluateExpression';

interface CalculatorKeypadProps {
  isScientific: boolean;
  angleUnit: AngleUnit;
  onPressKey: (key: string) => void;
}

export function CalculatorKeypad({
  isScientific,
  angleUnit,
  onPressKey,
}: CalculatorKeypadProps): ReactElement {
  const { t } = useTranslation('question');
  return (
    <>
      {isScientific && (
        <Keypad
          keys={createScientificKeys(t, angleUnit)}
          columnCount={5}
          textVariant="bodyStrong"
          onPressKey={onPressKey}
        />
      )}
      <Keypad keys={createBasicKeys(t)} columnCount={4} onPressKey={onPressKey} />
    </>
  );
}
