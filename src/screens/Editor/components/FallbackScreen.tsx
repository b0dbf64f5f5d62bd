import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Screen } from '../../../components/templates/Screen';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { EditorFallback } from './EditorFallback';

interface FallbackScreenProps {
  title: string;
  query: UseQueryResult;
}

export function FallbackScreen({ title, query }: FallbackScreenProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <EditorFallback query={query} />
    </Screen>
  );
}
