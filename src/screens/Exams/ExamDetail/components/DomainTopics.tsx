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
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { formatPercent } from '../../../../i18n/formatters';
import type { Domain } from '../../../../services/api/types';
import { createStyles } from '../../../../theme';

/** A row of the chart's legend that expands to the domain's topics. */
export function DomainTopics({ domain, color }: { domain: Domain; color: string }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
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
        {hasLargeText && <Text>{domain.name}</Text>}
        <Row>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          {!hasLargeText && <Text style={styles.flexible}>{domain.name}</Text>}
          <Text variant="bodyStrong" isTabular style={hasLargeText && styles.flexible}>
            {weightText}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="muted" />
        </Row>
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
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.sm },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
  flexible: { flex: 1 },
  topics: { paddingBottom: spacing.md },
}));
