import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useTheme } from '../../../../theme';
import type { ItemSelection } from '../hooks/useItemSelection';

interface SelectionBarProps {
  totalCount?: number;
  selection: ItemSelection;
}

export function SelectionBar({ totalCount = 0, selection }: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { sizes } = useTheme();
  const { selectedIds } = selection;
  if (totalCount === 0 && !selectedIds) {
    return <View style={{ height: sizes.touchTarget }} />;
  }

  return (
    <Row gap="none" justify="space-between" shouldWrap>
      <Text variant="overline" accessibilityLiveRegion="polite">
        {selectedIds
          ? t('list.selectedCount', { count: selectedIds.size })
          : t('questionCount', { count: totalCount })}
      </Text>
      {selectedIds ? (
        <Row gap="lg">
          <Button
            label={t('list.selectAll')}
            variant="link"
            isCompact
            isLoading={selection.isSelectingAll}
            onPress={selection.selectAllItems}
          />
          <Button
            label={t('common:done')}
            variant="link"
            isCompact
            onPress={selection.endSelection}
          />
        </Row>
      ) : (
        <Button
          label={t('list.select')}
          icon={ListChecks}
          variant="link"
          isCompact
          onPress={selection.startSelection}
        />
      )}
    </Row>
  );
}
