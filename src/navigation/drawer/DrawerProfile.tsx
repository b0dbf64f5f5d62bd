import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/atoms/Avatar';
import { Row } from '../../components/atoms/Row';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro, selectUser } from '../../store/account/selectors';
import { selectActiveExam } from '../../store/exams/selectors';
import { createStyles } from '../../theme';

export function DrawerProfile(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'drawer' });
  const styles = useStyles();
  const { displayName, email } = useAppSelector(selectUser);
  const exam = useAppSelector(selectActiveExam);
  const isPro = useAppSelector(selectIsPro);
  const name = displayName || email;

  return (
    <Row gap="md" style={styles.profile}>
      <Avatar name={name} />
      <Stack gap="none" isFlexible>
        <Text variant="heading" tone="onNavy" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="onNavyMuted">
          {t(isPro ? 'proPlan' : 'freePlan', { exam: exam.shortName })}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  profile: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
