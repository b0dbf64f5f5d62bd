import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Row } from '../atoms/Row';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

interface ListRowProps extends Omit<ListRowContentProps, 'accessory'> {
  onPress?: () => void;
  /** A second control, such as an icon button. It replaces the chevron. */
  action?: ReactNode;
  /** Defaults to "title, subtitle". */
  accessibilityLabel?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  action,
  accessibilityLabel,
  hasChevron = !action,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const alignedAction = action && <View style={styles.action}>{action}</View>;
  if (!onPress) {
    return <ListRowContent {...contentProps} accessory={alignedAction} />;
  }
  const { title, subtitle, titleTone } = contentProps;
  const defaultLabel = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <Row gap="xs">
      <Pressable
        label={accessibilityLabel ?? defaultLabel}
        isDisabled={isDisabled}
        onPress={() => onPress()}
        style={{ flex: 1 }}
      >
        <ListRowContent
          {...contentProps}
          titleTone={isDisabled ? 'muted' : titleTone}
          accessory={hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
        />
      </Pressable>
      {alignedAction}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // The margin aligns the action's glyph with the chevrons of other rows.
  action: { minWidth: sizes.touchTarget, alignItems: 'center', marginRight: -spacing.md },
}));
