import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/organisms/CardList';
import { Screen } from '../../../components/templates/Screen';
import type { RouteProps } from '../../../navigation/types';
import { MistakeCard } from './components/MistakeCard';

export function SessionMistakesScreen({
  navigation,
  route,
}: RouteProps<'SessionMistakes'>): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'mistakes' });
  const { mistakes } = route.params;
  return (
    <Screen
      title={t('title')}
      subtitle={t('count', { count: mistakes.length })}
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <CardList
        data={mistakes}

        renderItem={({ item: step }) => <MistakeCard step={step} />}
      />
    </Screen>
  );
}
