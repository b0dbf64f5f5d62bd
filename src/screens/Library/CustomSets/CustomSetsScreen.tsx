import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { CardList } from '../../../components/organisms/CardList';
import { StateView } from '../../../components/organisms/StateView';
import { Screen } from '../../../components/templates/Screen';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { selectActiveCustomSets } from '../../../store/customSets/selectors';
import { SyncBanner } from '../../common/SyncBanner';
import { CustomSetCard } from './components/CustomSetCard';

export function CustomSetsScreen({ navigation }: RouteProps<'CustomSets'>): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'sets' });
  const customSets = useAppSelector(selectActiveCustomSets);
  const refreshProps = usePullToSync();
  const screenProps = { title: t('title'), onBack: navigation.goBack, banner: <SyncBanner /> };
  const openBuilder = (): void => navigation.navigate('CustomSetBuilder', {});

  if (customSets.length === 0) {
    return (
      <Screen {...screenProps} {...refreshProps}>
        <StateView
          illustration="empty"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), onPress: openBuilder }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={<Button icon={Plus} label={t('create')} onPress={openBuilder} />}
    >
      <CardList
        {...refreshProps}
        data={customSets}
        renderItem={({ item }) => <CustomSetCard customSet={item} />}
      />
    </Screen>
  );
}
