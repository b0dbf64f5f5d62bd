import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { DoubleTapGuard } from '../../../../components/atoms/DoubleTapGuard';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';

interface RunnerFooterProps {
  itemIndex: number;
  itemCount: number;
  onShowItem: (itemIndex: number) => void;
  onOpenNavigator: () => void;
  onFinish: () => void;
}

export function RunnerFooter({
  itemIndex,
  itemCount,
  onShowItem,
  onOpenNavigator,
  onFinish,
}: RunnerFooterProps): ReactElement {
  const { t } = useTranslation(['tests', 'common']);
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('runner.previous')}
        background="neutral"
        isDisabled={itemIndex === 0}
        onPress={() => onShowItem(itemIndex - 1)}
      />
      <IconButton
        icon={LayoutGrid}
        label={t('navigator.open')}
        background="neutral"
        onPress={onOpenNavigator}
      />
      <DoubleTapGuard key={itemIndex} style={{ flex: 1 }}>
        {itemIndex === itemCount - 1 ? (
          <Button label={t('runner.finish')} icon={Check} onPress={onFinish} />
        ) : (
          <Button
            label={t('common:next')}
            trailingIcon={ArrowRight}
            onPress={() => onShowItem(itemIndex + 1)}
          />
        )}
      </DoubleTapGuard>
    </Row>
  );
}
