import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { Callout } from '../../../../components/molecules/Callout';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { Sheet } from '../../../../components/organisms/Sheet';
import type { TestKind } from '../../../../store/testRuns/types';
import { useTheme } from '../../../../theme';
import { MockTimer } from '../../components/MockTimer';
import type { ItemStatus } from '../runnerState';
import { CELL_HEIGHT_DP, NavigatorCell } from './NavigatorCell';

type Filter = 'all' | 'unanswered' | 'flagged';

const FILTERS_BY_KIND: Record<TestKind, Filter[]> = {
  diagnostic: ['all', 'unanswered'],
  mock: ['all', 'unanswered', 'flagged'],
};
const MIN_CELL_WIDTH_DP = 56;
/** The rows that stay visible above the current item when the sheet opens. */
const LEADING_ROW_COUNT = 2;

interface NavigatorSheetProps {
  kind: TestKind;
  sessionId: string;
  statuses: ItemStatus[];
  currentItemIndex: number;
  onShowItem: (itemIndex: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function NavigatorSheet({
  kind,
  sessionId,
  statuses,
  currentItemIndex,
  onShowItem,
  onSubmit,
  onClose,
}: NavigatorSheetProps): ReactElement {
  const { t } = useTranslation('tests');
  const { sizes, spacing } = useTheme();
  const { width } = useWindowDimensions();
  const [filter, setFilter] = useState<Filter>('all');
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 2 * (spacing.gutter - spacing.xs);
  const columnCount = Math.floor(gridWidth / MIN_CELL_WIDTH_DP);
  const cellWidth = Math.floor(gridWidth / columnCount);
  const topRowIndex = Math.max(0, Math.floor(currentItemIndex / columnCount) - LEADING_ROW_COUNT);
  const statusesByFilter = {
    all: statuses,
    unanswered: statuses.filter(status => !status.isAnswered),
    flagged: statuses.filter(status => status.isFlagged),
  };
  const options = FILTERS_BY_KIND[kind].map(value => ({
    value,
    label: t(`navigator.filters.${value}`, { count: statusesByFilter[value].length }),
  }));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('navigator.title')}
      initialScrollOffset={filter === 'all' ? topRowIndex * CELL_HEIGHT_DP : 0}
      pinnedContent={
        <ChipGroup
          label={t('navigator.filter')}
          options={options}
          value={filter}
          onChange={setFilter}
          isScrollable
        />
      }
      footer={
        <Row>
          {kind === 'mock' && <MockTimer sessionId={sessionId} baseTone="neutral" />}
          <Button
            isFlexible
            variant="outline"
            label={t(`runner.submit.${kind}`)}
            onPress={onSubmit}
          />
        </Row>
      }
    >
      {filter !== 'all' && statusesByFilter[filter].length === 0 ? (
        <Callout tone="neutral" message={t(`navigator.empty.${filter}`)} />
      ) : (
        <Row gap="none" shouldWrap style={{ marginHorizontal: -spacing.xs }}>
          {statusesByFilter[filter].map(status => (
            <NavigatorCell
              key={status.itemIndex}
              {...status}
              isCurrent={status.itemIndex === currentItemIndex}
              width={cellWidth}
              onPress={onShowItem}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
