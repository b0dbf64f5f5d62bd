import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { BandBadge } from '../../../../components/molecules/BandBadge';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import type { BlueprintValues } from '../blueprintValues';
import { PercentRow } from './PercentRow';

/** The band that starts at each of `bandCuts`. */
const CUT_BANDS = ['borderline', 'nearPassing', 'likelyPassing'] as const;

interface BandFieldsProps {
  control: Control<BlueprintValues>;
  /** A change to the pass mark or to one cut can resolve the error of another cut. */
  onEndEditing: () => void;
}

export function BandFields({ control, onEndEditing }: BandFieldsProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <ListGroup title={t('blueprint.scoring')} footnote={t('blueprint.bandsFootnote')}>
      <PercentRow
        control={control}
        name="passThreshold"
        label={t('blueprint.passMark')}
        onEndEditing={onEndEditing}
      >
        <Text variant="bodyStrong">{t('blueprint.passMark')}</Text>
        <Text variant="caption">{t('blueprint.passMarkHint')}</Text>
      </PercentRow>
      {CUT_BANDS.map((band, index) => (
        <PercentRow
          key={band}
          control={control}
          name={`bandCuts.${index}`}
          label={t('blueprint.bandStart', { band: t(`common:band.${band}`) })}
          onEndEditing={onEndEditing}
        >
          <Row shouldWrap>
            <BandBadge band={band} />
            <Text variant="caption">{t('blueprint.from')}</Text>
          </Row>
        </PercentRow>
      ))}
    </ListGroup>
  );
}
