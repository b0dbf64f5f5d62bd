import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  titleAlign?: 'left' | 'center';
  /** Replaces the title, such as with the exam switcher. */
  titleContent?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  onOpenMenu?: () => void;
  actions?: ReactNode;
  variant?: HeaderBarProps['variant'];
}

export function Header({
  title,
  subtitle,
  titleAlign = 'center',
  titleContent,
  onBack,
  onClose,
  onOpenMenu,
  actions,
  variant,
}: HeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isNavy = variant === 'navy' || variant === 'onNavy';
  const tone = isNavy ? 'onNavy' : 'heading';
  const sideStyle = [styles.side, titleAlign === 'center' && styles.balancedSide];
  const textProps = { align: titleAlign, numberOfLines: 2 };

  return (
    <HeaderBar variant={variant}>
      <View style={sideStyle}>
        {onBack && <IconButton icon={ChevronLeft} label={t('back')} tone={tone} onPress={onBack} />}
        {onClose && <IconButton icon={X} label={t('close')} tone={tone} onPress={onClose} />}
        {onOpenMenu && (
          <IconButton icon={Menu} label={t('openMenu')} tone={tone} onPress={onOpenMenu} />
        )}
      </View>
      <View style={styles.titles}>
        {titleContent}
        {title ? (
          <Text role="heading" variant="heading" tone={tone} {...textProps}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone={isNavy ? 'onNavyMuted' : 'muted'} {...textProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={sideStyle}>{actions}</View>
    </HeaderBar>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  side: { minWidth: spacing.md, flexDirection: 'row', alignItems: 'center' },
  balancedSide: { minWidth: sizes.touchTarget },
  titles: { flex: 1 },
}));
