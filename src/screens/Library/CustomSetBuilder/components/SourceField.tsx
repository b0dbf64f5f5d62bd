import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { Pressable } from '../../../../components/atoms/Pressable';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { SOURCES } from '../hooks/useCustomSetForm';
import { useMatchCounter } from '../hooks/useMatchCounter';
import type { FormPartProps } from './FormPartProps';

const MAX_TWO_COLUMN_FONT_SCALE = 1.1;
const SOURCE_ICONS = { all: Library, unseen: EyeOff, missed: CircleX, bookmarked: Bookmark };

export function SourceField({ control }: FormPartProps): ReactElement {
  const { t } = useTranslation('library');
  const tileBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '45%';
  const countMatches = useMatchCounter(control);
  const { field } = useController({ control, name: 'source' });

  return (
    <Stack gap="sm">
      <SectionHeader variant="overline" title={t('builder.source')} />
      <Row role="radiogroup" aria-label={t('builder.source')} shouldWrap>
        {SOURCES.map(source => {
          const sourceName = t(`sets.source.${source}`);
          const size = t('sets.size.questions', { count: countMatches({ source }) });
          const isSelected = source === field.value;
          return (
            <Pressable
              key={source}
              role="radio"
              label={`${sourceName}, ${size}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(source)}
              style={{ flexGrow: 1, flexBasis: tileBasis }}
            >
              <Card padding="compact" variant={isSelected ? 'selected' : 'plain'}>
                <Row>
                  <Icon
                    icon={SOURCE_ICONS[source]}
                    size={18}
                    tone={isSelected ? 'heading' : 'muted'}
                  />
                  <Stack gap="none">
                    <Text variant="noteStrong">{sourceName}</Text>
                    <Text variant="footnote">{size}</Text>
                  </Stack>
                </Row>
              </Card>
            </Pressable>
          );
        })}
      </Row>
    </Stack>
  );
}
