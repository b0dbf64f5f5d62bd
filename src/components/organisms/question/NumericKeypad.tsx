import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Keypad, type KeypadKey } from '../../molecules/Keypad';
import { createDigitKeys } from './createDigitKeys';

const MAX_TEXT_LENGTH = 14;

function applyKey(text: string, key: string): string {
  switch (key) {
    case 'delete':
      return text.slice(0, -1);
    case 'clear':
      return '';
    case '-':
      return text.startsWith('-') ? text.slice(1) : `-${text}`;
    default:
      return text.length < MAX_TEXT_LENGTH ? text + key : text;
  }
}

interface NumericKeypadProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function NumericKeypad({ text, onChangeText }: NumericKeypadProps): ReactElement {
  const { t } = useTranslation('question');
  const keys: KeypadKey[] = [
    ...createDigitKeys('789'),
    { value: 'delete', label: t('keys.delete'), icon: Delete },
    ...createDigitKeys('456'),
    { value: '-', label: t('keys.minus'), text: '−' },
    ...createDigitKeys('123'),
    { value: '/', label: t('keys.fraction') },
    { value: '0', label: '0', columnSpan: 2 },
    { value: '.', label: t('keys.decimal') },
    { value: 'clear', label: t('keys.clear'), text: 'C' },
  ];
  return (
    <Keypad keys={keys} columnCount={4} onPressKey={key => onChangeText(applyKey(text, key))} />
  );
}
