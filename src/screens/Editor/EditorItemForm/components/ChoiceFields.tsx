import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { findUnusedChoiceKey, type ItemValues } from '../itemValues';
import { ChoiceCard } from './ChoiceCard';

interface ChoiceFieldsProps {
  control: Control<ItemValues>;
  isMultiple: boolean;
}

/** Removing a correct choice leaves its key, so the answer never changes implicitly. */
export function ChoiceFields({ control, isMultiple }: ChoiceFieldsProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'form' });
  const { fields: choices, insert, remove } = useFieldArray({ control, name: 'choices' });
  const {
    field: { value: correctKeys, onChange: setCorrectKeys },
    fieldState: { error },
  } = useController({ control, name: 'correctKeys' });
  const presentKeys = correctKeys.filter(key => choices.some(choice => choice.key === key));
  const canKeepPresentKeys = presentKeys.length > 0 && presentKeys.length < correctKeys.length;
  const unusedKey = findUnusedChoiceKey(choices);

  function toggleKey(key: string): void {
    if (!isMultiple) {
      setCorrectKeys([key]);
    } else if (presentKeys.includes(key)) {
      setCorrectKeys(presentKeys.filter(other => other !== key));
    } else {
      setCorrectKeys([...presentKeys, key].sort());
    }
  }

  function addChoice(key: string): void {
    const index = choices.filter(choice => choice.key < key).length;
    insert(index, { key, text: '', explanation: '' }, { focusName: `choices.${index}.text` });
    setCorrectKeys(correctKeys.filter(other => other !== key));
  }

  return (
    <>
      {error?.message ? (
        <Callout
          tone="danger"
          message={error.message}
          action={
            canKeepPresentKeys
              ? {
                  label: t('keepKeys', { keys: presentKeys.join(', ') }),
                  onPress: () => setCorrectKeys(presentKeys),
                }
              : undefined
          }
        />
      ) : null}
      {choices.map(({ id, key }, index) => (
        <ChoiceCard
          key={id}
          control={control}
          index={index}
          choiceKey={key}
          isMultiple={isMultiple}
          isCorrect={correctKeys.includes(key)}
          canRemove={choices.length > MIN_CHOICE_COUNT}
          onToggle={() => toggleKey(key)}
          onRemove={() => remove(index)}
        />
      ))}
      {unusedKey && choices.length < MAX_CHOICE_COUNT && (
        <Button
          label={t('addChoice')}
          icon={Plus}
          variant="outline"
          isCompact
          onPress={() => addChoice(unusedKey)}
        />
      )}
    </>
  );
}
