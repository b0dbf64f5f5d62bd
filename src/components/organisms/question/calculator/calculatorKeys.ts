import type { TFunction } from 'i18next';
import Delete from 'lucide-react-native/icons/delete';

import type { KeypadKey } from '../../../molecules/Keypad';
import { createDigitKeys } from '../createDigitKeys';
import type { AngleUnit } from './evaluateExpression';

export function createBasicKeys(t: TFunction<'question'>): KeypadKey[] {
  return [
    { value: 'clear', label: t('keys.clear'), text: 'C', tone: 'danger' },
    { value: '(', label: t('keys.openParenthesis') },
    { value: ')', label: t('keys.closeParenthesis') },
    { value: '÷', label: t('keys.divide'), tone: 'info' },
    ...createDigitKeys('789'),
    { value: '×', label: t('keys.multiply'), tone: 'info' },
    ...createDigitKeys('456'),
    { value: '−', label: t('keys.minus'), tone: 'info' },
    ...createDigitKeys('123'),
    { value: '+', label: t('keys.plus'), tone: 'info' },
    ...createDigitKeys('0'),
    { value: '.', label: t('keys.decimal') },
    { value: 'delete', label: t('keys.delete'), icon: Delete },
    { value: '=', label: t('keys.equals'), tone: 'lime' },
  ];
}

export function createScientificKeys(t: TFunction<'question'>, angleUnit: AngleUnit): KeypadKey[] {
  return [
    {
      value: 'angleUnit',
      label: t(`calculator.${angleUnit}.switchLabel`),
      text: t(`calculator.${angleUnit}.symbol`),
      tone: 'info',
    },
    { value: 'sin(', label: t('keys.sine'), text: 'sin' },
    { value: 'cos(', label: t('keys.cosine'), text: 'cos' },
    { value: 'tan(', label: t('keys.tangent'), text: 'tan' },
    { value: 'π', label: t('keys.pi') },
    { value: '!', label: t('keys.factorial'), text: 'n!' },
    { value: 'asin(', label: t('keys.inverseSine'), text: 'asin' },
    { value: 'acos(', label: t('keys.inverseCosine'), text: 'acos' },
    { value: 'atan(', label: t('keys.inverseTangent'), text: 'atan' },
    { value: 'e', label: t('keys.eulerNumber') },
    { value: 'square', label: t('keys.square'), text: 'x²' },
    { value: '^', label: t('keys.power'), text: 'x^y' },
    { value: '√(', label: t('keys.squareRoot'), text: '√' },
    { value: 'log(', label: t('keys.logarithm'), text: 'log' },
    { value: 'ln(', label: t('keys.naturalLogarithm'), text: 'ln' },
  ];
}
