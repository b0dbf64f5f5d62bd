import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TestPlan } from '../../../../engine/src/index.ts';
import { Card } from '../../../components/atoms/Card';
import { Divider } from '../../../components/atoms/Divider';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { useHasLargeText } from '../../../components/atoms/useHasLargeText';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { useAppSelector } from '../../../hooks/useStore';
import { formatMinutes } from '../../../i18n/formatters';
import { selectDomainsById } from '../../../store/exams/selectors';
import { createStyles, MAX_COMPACT_FONT_SCALE, type TextVariant } from '../../../theme';

interface TableRowProps {
  name: string | undefined;
  count: string | number;
  time: string;
  variant: TextVariant;
}

function TableRow({ name, count, time, variant }: TableRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useHasLargeText() && variant === 'body';
  const textProps = { variant, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  return (
    <Row accessible gap="xs" justify="flex-end" shouldWrap={isStacked}>
      <Text {...textProps} style={isStacked ? styles.stackedName : styles.name}>
        {name}
      </Text>
      <Text {...textProps} align="right" isTabular>
        {count}
      </Text>
      <Text {...textProps} align="right" isTabular style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

export function TestPlanTable({ plan }: { plan: TestPlan }): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'briefing' });
  const domainsById = useAppSelector(selectDomainsById);
  return (
    <Card>
      <SectionHeader title={t('contents')} />
      <TableRow variant="caption" name={t('subject')} count={t('questions')} time={t('time')} />
      {plan.domains.map(({ domainId, itemCount, minutes }) => (
        <Fragment key={domainId}>
          <TableRow
            variant="body"
            name={domainsById[domainId]?.shortName}
            count={itemCount}
            time={formatMinutes(minutes)}
          />
          <Divider />
        </Fragment>
      ))}
      <TableRow
        variant="bodyStrong"
        name={t('total')}
        count={plan.itemCount}
        time={formatMinutes(plan.minutes)}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  name: { flex: 1 },
  stackedName: { width: '100%' },
  time: { width: '32%' },
}));
