import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../../components/atoms/Badge';
import { Divider } from '../../../../components/atoms/Divider';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { SplitRow } from '../../../../components/molecules/SplitRow';
import { formatPercent } from '../../../../i18n/formatters';
import type { Domain } from '../../../../services/api/types';
import { createStyles } from '../../../../theme';

/** A row of the chart's legend that expands to the domain's topics. */
export function DomainTopics({ domain, color }: { domain: Domain; color: string }): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const weightText = formatPercent(domain.blueprintWeight);

  return (
    <View>
      <Divider />
      <Pressable
        label={`${domain.name}, ${weightText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <SplitRow
          trailing={
            <Text variant="bodyStrong" isTabular>
              {weightText}
            </Text>
          }
          style={styles.labels}
        >
          <Text>{domain.name}</Text>
        </SplitRow>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
      </Pressable>
      {isExpanded && (
        <Row gap="xs" shouldWrap style={styles.topics}>
          {domain.topics.map(topic => (
            <Badge key={topic} label={topic} />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
  labels: { flex: 1, rowGap: 0 },
  topics: { paddingBottom: spacing.md },
}));
