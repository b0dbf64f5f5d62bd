import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../../theme';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';
import { ListGroup } from '../../molecules/ListGroup';
import { Sheet, type SheetVisibilityProps } from '../Sheet';

function LabValueGroups(): ReactElement[] {
  const { t } = useTranslation('question');
  const styles = useStyles();
  return t('labValues.groups', { returnObjects: true }).map(group => (
    <ListGroup key={group.title} title={group.title}>
      {group.values.map(({ name, range }) => (
        <Row
          key={name}
          accessible
          justify="space-between"
          align="flex-start"
          shouldWrap
          style={styles.row}
        >
          <Text variant="noteStrong" style={styles.text}>
            {name}
          </Text>
          <Text variant="note" tone="text" align="right" style={styles.text}>
            {range}
          </Text>
        </Row>
      ))}
    </ListGroup>
  ));
}

export function LabValuesSheet(visibilityProps: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation('question');
  return (
    <Sheet {...visibilityProps} title={t('labValues.title')} subtitle={t('labValues.subtitle')}>
      <LabValueGroups />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { rowGap: 0, paddingVertical: spacing.md },
  text: { flexShrink: 1 },
}));
