import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ExamIconTile } from '../../../../components/molecules/ExamIconTile';
import { StatRow } from '../../../../components/molecules/StatRow';
import { OptionSheet } from '../../../../components/organisms/OptionSheet';
import type { EditorOverview } from '../../../../services/api/editorApi';
import { getEditorExam } from '../../hooks/useEditorOverview';
import { listExamOptions, listStatusOptions } from '../../itemOptions';

interface ExamSummaryProps {
  overview: EditorOverview;
  examId: string;
  onChangeExam: (examId: string) => void;
}

export function ExamSummary({ overview, examId, onChangeExam }: ExamSummaryProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exam = getEditorExam(overview, examId);
  const stats = listStatusOptions().map(({ value: status, label }) => {
    const entry = overview.itemCounts.find(row => row.examId === examId && row.status === status);
    return { label, value: t('number', { value: entry?.itemCount ?? 0 }) };
  });

  return (
    <Card>
      <Pressable
        label={t('home.changeExam', { exam: exam.shortName })}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row gap="md">
          <ExamIconTile field={exam.field} size="large" />
          <Stack gap="none" isFlexible>
            <Text variant="title">{exam.shortName}</Text>
            <Text variant="caption">{exam.tagline}</Text>
          </Stack>
          <Icon icon={ChevronsUpDown} tone="muted" />
        </Row>
      </Pressable>
      <Divider />
      <StatRow stats={stats} />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={t('field.exam')}
        options={listExamOptions(overview.exams)}
        value={examId}
        onChange={onChangeExam}
      />
    </Card>
  );
}
