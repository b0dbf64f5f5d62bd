import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useToast } from '../../../../components/organisms/toast/useToast';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { ApiError, getErrorCode } from '../../../../services/api/apiError';
import type { EditorItem } from '../../../../services/api/editorApi';
import { useFetchLatestItem, useSaveItem } from '../../hooks/useEditorItems';
import {
  convertItemToValues,
  convertValuesToContent,
  createEmptyValues,
  type ItemForm,
  type ItemValues,
  validateItemValues,
} from '../itemValues';
import { type ItemPart, listChangedParts, mergeValues } from '../mergeValues';

const ID_SUFFIX_LENGTH = 8;

export interface ItemConflict {
  latestValues: ItemValues;
  /** What the other editor changed. `hasConflict` marks a part that this editor changed too. */
  changes: { name: ItemPart['name']; hasConflict: boolean }[];
  keepOwnChanges(): void;
  discardOwnChanges(): void;
  dismissConflict(): void;
}

interface ItemFormState {
  form: ItemForm;
  conflict: ItemConflict | null;
  discardDialog: ReactElement;
  isSaving: boolean;
  saveValues(values: ItemValues): void;
}

export function useItemForm(examId: string, initialItem?: EditorItem): ItemFormState {
  const { t } = useTranslation('editor');
  const { showToast } = useToast();
  const handleError = useErrorHandler();
  const [baseItem, setBaseItem] = useState(initialItem);
  const [defaultValues] = useState(() =>
    initialItem
      ? convertItemToValues(initialItem)
      : createEmptyValues(`${examId}-${createUuid().slice(0, ID_SUFFIX_LENGTH)}`),
  );
  const form = useForm<ItemValues>({ resolver: validateItemValues, defaultValues });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const saveRequest = useSaveItem(examId);
  const latestRequest = useFetchLatestItem();

  function handleSaveError(error: Error): void {
    const idIssue =
      error instanceof ApiError && error.issues.find(({ path }) => path === 'externalId');
    if (baseItem && getErrorCode(error) === 'conflict') {
      latestRequest.mutate(baseItem.id);
    } else if (idIssue) {
      const message = t(
        idIssue.code === 'duplicate_id' ? 'itemIssue.duplicate_id' : 'itemIssue.too_long',
      );
      form.setError('externalId', { message }, { shouldFocus: true });
    } else {
      handleError(error);
    }
  }

  function saveValues(values: ItemValues): void {
    const { externalId, status } = values;
    saveRequest.mutate(
      { baseItem, externalId: externalId.trim(), status, content: convertValuesToContent(values) },
      {
        onSuccess() {
          showToast({ tone: 'success', message: t(`form.saved.${status}`) });
          leaveScreen();
        },
        onError: handleSaveError,
      },
    );
  }

  function buildConflict(baseValues: ItemValues, latestItem: EditorItem): ItemConflict {
    const latestValues = convertItemToValues(latestItem);
    const ownParts = listChangedParts(baseValues, form.getValues());

    function discardOwnChanges(): void {
      setBaseItem(latestItem);
      form.reset(latestValues);
      latestRequest.reset();
    }

    return {
      latestValues,
      changes: listChangedParts(baseValues, latestValues).map(part => ({
        name: part.name,
        hasConflict: ownParts.includes(part),
      })),
      keepOwnChanges() {
        const mergedValues = mergeValues(baseValues, form.getValues(), latestValues);
        discardOwnChanges();
        form.reset(mergedValues, { keepDefaultValues: true });
        showToast({ message: t('conflict.merged') });
      },
      discardOwnChanges,
      dismissConflict: latestRequest.reset,
    };
  }

  return {
    form,
    conflict:
      baseItem && latestRequest.data
        ? buildConflict(convertItemToValues(baseItem), latestRequest.data)
        : null,
    discardDialog,
    isSaving: saveRequest.isPending || latestRequest.isPending,
    saveValues,
  };
}
