import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { MAX_RATIONALE_LENGTH } from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row } from '../../../components/atoms/Row';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Callout } from '../../../components/molecules/Callout';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { Screen } from '../../../components/templates/Screen';
import type { RouteProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { FallbackScreen } from '../components/FallbackScreen';
import { FormTextField } from '../components/FormTextField';
import { getEditorExam, useEditorOverview } from '../hooks/useEditorOverview';
import { ChoiceFields } from './components/ChoiceFields';
import { ConflictSheet } from './components/ConflictSheet';
import { DetailFields } from './components/DetailFields';
import { NumericFields } from './components/NumericFields';
import { PassageFields } from './components/PassageFields';
import { StemFields } from './components/StemFields';
import { useItemForm } from './hooks/useItemForm';
import { convertValuesToContent, type ItemValues } from './itemValues';

export function EditorItemFormScreen({
  navigation,
  route,
}: RouteProps<'EditorItemForm'>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { spacing } = useTheme();
  const { examId, item } = route.params;
  const query = useEditorOverview();
  const { form, conflict, discardDialog, isSaving, saveValues } = useItemForm(examId, item);
  const { control, formState } = form;
  const itemType = useWatch({ control, name: 'type' });
  const scrollRef = useRef<ScrollView>(null);
  const [choicesOffsetY, setChoicesOffsetY] = useState(0);
  const title = t(item ? 'form.editTitle' : 'form.createTitle');
  if (!query.data) {
    return <FallbackScreen title={title} query={query} />;
  }
  const exam = getEditorExam(query.data, examId);

  /** The form focuses an invalid text field by itself. These controls cannot take focus. */
  function scrollToError(errors: FieldErrors<ItemValues>): void {
    if (errors.domainId || errors.stem) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.correctKeys) {
      scrollRef.current?.scrollTo({ y: choicesOffsetY - spacing.md });
    }
  }

  function submitForm(onValid: (values: ItemValues) => void): void {
    void form.handleSubmit(onValid, scrollToError)();
  }

  function openPreview(values: ItemValues): void {
    navigation.navigate('EditorPreview', { examId, content: convertValuesToContent(values) });
  }

  return (
    <Screen
      title={title}
      subtitle={item?.externalId ?? exam.shortName}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      overlay={
        <>
          {discardDialog}
          {conflict && <ConflictSheet exam={exam} conflict={conflict} />}
        </>
      }
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Text role="alert" variant="captionStrong" tone="danger" align="center">
              {t('form.invalid')}
            </Text>
          )}
          <Row>
            <Button
              label={t('preview.title')}
              icon={Eye}
              variant="outline"
              isFlexible
              isDisabled={isSaving}
              onPress={() => submitForm(openPreview)}
            />
            <Button
              label={t('common:save')}
              isFlexible
              isLoading={isSaving}
              onPress={() => submitForm(saveValues)}
            />
          </Row>
        </>
      }
    >
      {item?.status === 'published' && <Callout message={t('form.publishedNotice')} />}
      <StemFields control={control} exam={exam} />
      <Stack onLayout={event => setChoicesOffsetY(event.nativeEvent.layout.y)}>
        <SectionHeader title={t('field.answer')} subtitle={t(`form.answerHint.${itemType}`)} />
        {itemType === 'numeric' ? (
          <NumericFields control={control} />
        ) : (
          <ChoiceFields control={control} isMultiple={itemType === 'multi'} />
        )}
      </Stack>
      <Card>
        <FormTextField
          control={control}
          name="rationale"
          label={t('field.rationale')}
          hint={t('form.rationaleHint')}
          characterLimit={MAX_RATIONALE_LENGTH}
          multiline
        />
      </Card>
      <PassageFields control={control} />
      <SectionHeader title={t('form.details')} />
      <DetailFields control={control} exam={exam} isNew={!item} />
    </Screen>
  );
}
