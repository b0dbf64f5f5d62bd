import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { CheckboxRow } from '../../../../components/molecules/CheckboxRow';
import { ExamIconTile } from '../../../../components/molecules/ExamIconTile';
import { Sheet } from '../../../../components/organisms/Sheet';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import type { Exam } from '../../../../services/api/types';
import {
  type EnrolledExam,
  selectActiveExam,
  selectEnrolledExams,
} from '../../../../store/exams/selectors';
import { activeExamChanged } from '../../../../store/exams/slice';
import { createStyles } from '../../../../theme';

/** A level's full name is too long for the header, so it keeps only the part that identifies it. */
function getHeaderName({ family, shortName }: Exam, enrolledExams: EnrolledExam[]): string {
  if (!family) {
    return shortName;
  }
  const enrolledLevels = enrolledExams.filter(({ exam }) => exam.family?.name === family.name);
  return enrolledLevels.length > 1 ? family.levelName : family.name;
}

export function ExamSwitcher(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'switcher' });
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const activeExam = useAppSelector(selectActiveExam);
  const enrolledExams = useAppSelector(selectEnrolledExams);
  const [isOpen, setIsOpen] = useState(false);

  function switchExam(examId: string): void {
    setIsOpen(false);
    dispatch(activeExamChanged(examId));
  }

  function openExamPicker(): void {
    setIsOpen(false);
    navigation.navigate('ExamPicker');
  }

  return (
    <>
      <Pressable
        label={t('label', { exam: activeExam.shortName })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Row gap="xs" style={styles.pill}>
          <Text
            variant="heading"
            numberOfLines={1}

            style={styles.name}
          >
            {getHeaderName(activeExam, enrolledExams)}
          </Text>
          <Icon icon={ChevronDown} size={18} />
        </Row>
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        subtitle={t('subtitle')}
        footer={<Button variant="outline" icon={Plus} label={t('add')} onPress={openExamPicker} />}
      >
        <View role="radiogroup" aria-label={t('title')}>
          {enrolledExams.map(({ exam }) => (
            <CheckboxRow
              key={exam.id}
              role="radio"
              title={exam.shortName}
              subtitle={exam.tagline}
              leading={<ExamIconTile field={exam.field} />}
              isChecked={exam.id === activeExam.id}
              onChange={() => switchExam(exam.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  name: { flexShrink: 1 },
}));
