import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import type { Action } from './Action';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  variant?: 'heading' | 'overline';
  link?: Action;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  subtitle,
  variant = 'heading',
  link,
  trailing,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Row justify="space-between" shouldWrap>
        <Text role="heading" variant={variant} style={styles.title}>
          {title}
        </Text>
        {trailing}
        {link && <Button {...link} variant="link" isCompact style={styles.link} />}
      </Row>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: 2 },
  title: { flexShrink: 1 },
  // The link keeps its 48 dp target without making the header taller.
  link: { marginVertical: -spacing.md },
}));
