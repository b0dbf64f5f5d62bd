import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/molecules/ChipGroup';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Toolbar } from '../../../components/molecules/Toolbar';
import { Screen } from '../../../components/templates/Screen';
import type { RouteProps } from '../../../navigation/types';
import { ReportList } from '../components/ReportList';

const REPORT_KINDS = ['item', 'tutor'] as const;
const REPORT_STATES = ['open', 'resolved'] as const;

export function EditorInboxScreen({ navigation, route }: RouteProps<'EditorInbox'>): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'inbox' });
  const [kind, setKind] = useState(route.params.kind);
  const [state, setState] = useState<(typeof REPORT_STATES)[number]>('open');
  return (
    <Screen title={t('title')} onBack={navigation.goBack} isScrollable={false}>
      <Toolbar>
        <SegmentedControl
          role="tab"
          label={t('kindLabel')}
          options={REPORT_KINDS.map(value => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <ChipGroup
          label={t('stateLabel')}
          options={REPORT_STATES.map(value => ({ value, label: t(`${value}.label`) }))}
          value={state}
          onChange={setState}
        />
      </Toolbar>
      <ReportList filter={{ kind, isResolved: state === 'resolved' }} />
    </Screen>
  );
}
