import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme';
import { Pressable } from '../atoms/Pressable';
import { ProgressBar } from '../atoms/ProgressBar';
import { Text } from '../atoms/Text';
import { HeaderBar } from './HeaderBar';

interface RunnerHeaderProps {
  /** One-based. */
  position: number;
  totalCount: number;
  onEnd: () => void;
  /** Replaces "End". */
  endLabel?: string;
  action?: ReactNode;
}

export function RunnerHeader({
  position,
  totalCount,
  onEnd,
  endLabel,
  action,
}: RunnerHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const label = endLabel ?? t('end');
  return (
    <HeaderBar>
      <Pressable label={label} onPress={() => onEnd()} style={styles.endButton}>
        <Text variant="bodyStrong">{label}</Text>
      </Pressable>
      <ProgressBar label={t('progress')} value={position / totalCount} style={styles.progress} />
      <Text
        variant="bodyStrong"
        isTabular

        style={[styles.count, !action && styles.lastCount]}
      >
        {t('fraction', { current: position, total: totalCount })}
      </Text>
      {action}
    </HeaderBar>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  endButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  progress: { flex: 1, marginLeft: spacing.xs },
  count: { marginLeft: spacing.md, marginRight: spacing.xs },
  lastCount: { marginRight: spacing.md },
}));
