import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Languages from 'lucide-react-native/icons/languages';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { formatMinutes } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';

export function FormatList({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'format' });

  function formatLength(itemCount: number, minutes: number): string {
    return t('length', { count: itemCount, time: formatMinutes(minutes) });
  }

  function getCalculatorText(): string {
    const allowedCount = exam.domains.filter(({ calculator }) => calculator !== 'none').length;
    if (allowedCount === 0) {
      return t('calculatorNone');
    }
    return t(allowedCount === exam.domains.length ? 'calculatorAll' : 'calculatorSome');
  }

  return (
    <ListGroup title={t('title')}>
      {exam.sections.map(({ code, name, itemCount, minutes }) => (
        <ListRow
          key={code}
          icon={FileText}
          iconTone="info"
          title={name}
          subtitle={formatLength(itemCount, minutes)}
        />
      ))}
      <ListRow
        icon={Timer}
        iconTone="warning"
        title={t('fullMock')}
        subtitle={formatLength(exam.mockItemCount, exam.mockMinutes)}
      />
      <ListRow icon={Calculator} title={t('calculator')} subtitle={getCalculatorText()} />
      {exam.hasLabValues && (
        <ListRow icon={FlaskConical} title={t('labValues')} subtitle={t('labValuesSubtitle')} />
      )}
      <ListRow
        icon={Languages}
        title={t('language')}
        subtitle={exam.itemLanguages.map(language => t(`languages.${language}`)).join(', ')}
      />
    </ListGroup>
  );
}
