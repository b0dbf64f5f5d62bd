import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PASSAGE_TEXT_LENGTH } from '../../../../../engine/src/index.ts';
import { Stack } from '../../../../components/atoms/Stack';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { useTheme } from '../../../../theme';
import { FormTextField } from '../../components/FormTextField';
import type { ItemValues } from '../itemValues';

export function PassageFields({ control }: { control: Control<ItemValues> }): ReactElement {
  const { t } = useTranslation('editor');
  const { spacing } = useTheme();
  const {
    field: { value: hasPassage, onChange },
  } = useController({ control, name: 'hasPassage', rules: { deps: ['passage'] } });
  return (
    <ListGroup>
      <SwitchRow
        icon={BookOpen}
        title={t('field.passage')}
        subtitle={t('form.passageHint')}
        isOn={hasPassage}
        onChange={onChange}
      />
      {hasPassage && (
        <Stack style={{ paddingVertical: spacing.lg }}>
          <FormTextField control={control} name="passage.title" label={t('field.passageTitle')} />
          <FormTextField
            control={control}
            name="passage.text"
            label={t('field.passageText')}
            hint={t('form.passageTextHint')}
            characterLimit={MAX_PASSAGE_TEXT_LENGTH}
            multiline
          />
          <FormTextField
            control={control}
            name="passage.id"
            label={t('field.passageId')}
            hint={t('form.passageIdHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Stack>
      )}
    </ListGroup>
  );
}
