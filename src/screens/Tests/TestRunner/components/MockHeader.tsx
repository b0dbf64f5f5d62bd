import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';
import { Header } from '../../../../components/organisms/Header';
import { useAppDispatch } from '../../../../hooks/useStore';
import { testFlagToggled } from '../../../../store/testRuns/slice';
import { useTheme } from '../../../../theme';
import { getPaperName } from '../../../common/examParts';
import { MockTimer } from '../../components/MockTimer';
import type { RunnerState } from '../runnerState';

/** In a narrower window "Question 100 of 100" does not fit beside the timer. */
const MIN_FULL_LABEL_WIDTH_DP = 375;

export function MockHeader({
  run,
  onExit,
}: {
  run: RunnerState;
  onExit: () => void;
}): ReactElement {
  const { t } = useTranslation('tests', { keyPrefix: 'runner' });
  const dispatch = useAppDispatch();
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { session, exam, item, items, currentItemIndex } = run;
  const isFlagged = session.flagged.includes(item.id);
  const positionKey = width / fontScale < MIN_FULL_LABEL_WIDTH_DP ? 'shortPosition' : 'position';
  const positionText = t(positionKey, { position: currentItemIndex + 1, count: items.length });

  // With large text, no word of a paper's name fits beside the timer.
  return (
    <Header
      variant="navy"
      titleAlign="left"
      titleContent={
        <Text
          role="heading"
          variant="bodyStrong"
          tone="onNavy"
          numberOfLines={hasLargeText ? 2 : 1}
          ellipsizeMode={hasLargeText ? 'tail' : 'middle'}
        >
          {hasLargeText ? positionText : getPaperName(exam, session.sectionCode)}
        </Text>
      }
      subtitle={hasLargeText ? undefined : positionText}
      onBack={onExit}
      actions={
        <Row style={{ marginLeft: spacing.xs, marginRight: spacing.md }}>
          <MockTimer sessionId={session.id} />
          <IconButton
            icon={Flag}
            label={t(isFlagged ? 'unflag' : 'flag')}
            background={isFlagged ? 'warning' : 'onNavy'}
            isFilled={isFlagged}
            onPress={() => dispatch(testFlagToggled({ sessionId: session.id, itemId: item.id }))}
          />
        </Row>
      }
    />
  );
}
