import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_LIKELY_PASS_PROBABILITY } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { NumberedList } from '../../../../components/molecules/NumberedList';
import { Sheet, type SheetVisibilityProps } from '../../../../components/organisms/Sheet';
import { formatPercent } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';

export function HowItWorksSheet({
  exam,
  ...sheetProps
}: SheetVisibilityProps & { exam: Exam }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'howItWorks' });
  const mark = formatPercent(exam.passThreshold);
  const chanceText =
    exam.sectionMinimum === null
      ? t('chance', { mark })
      : t('chanceWithMinimum', { mark, minimum: formatPercent(exam.sectionMinimum) });

  return (
    <Sheet
      {...sheetProps}
      title={t('title')}
      footer={<Button label={t('dismiss')} onPress={sheetProps.onClose} />}
    >
      <NumberedList
        items={[
          { title: t('firstTriesTitle'), text: t('firstTries') },
          { title: t('weightsTitle'), text: t('weights') },
          { title: t('rangeTitle'), text: t('range') },
          { title: t('chanceTitle'), text: chanceText },
          {
            title: t('bandTitle'),
            text: t('band', { chance: formatPercent(MIN_LIKELY_PASS_PROBABILITY) }),
          },
        ]}
      />
      <Callout message={t('scope')} />
    </Sheet>
  );
}
