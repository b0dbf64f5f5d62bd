import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../../../components/atoms/Stack';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useStartPractice } from '../../../../hooks/useStartPractice';
import { useAppSelector } from '../../../../hooks/useStore';
import { startDomainPractice } from '../../../../store/practice/adaptiveThunks';
import { selectReadiness } from '../../../../store/progress/selectors';
import { useTheme } from '../../../../theme';
import { FocusRow } from './FocusRow';

/** The weakest domains, each with one-tap practice. */
export function FocusNext(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'focus' });
  const navigation = useRootNavigation();
  const { spacing } = useTheme();
  const { domains, weakDomainIds } = useAppSelector(selectReadiness);
  const { startPractice, isStarting } = useStartPractice();
  const [selectedDomainId, setSelectedDomainId] = useState<string | null>(null);
  const weakDomains = weakDomainIds.flatMap(id =>
    domains.filter(({ domainId }) => domainId === id),
  );

  function practiceDomain(domainId: string): void {
    if (isStarting) {
      return;
    }
    setSelectedDomainId(domainId);
    startPractice(startDomainPractice(domainId));
  }

  return (
    <Stack style={{ marginTop: spacing.xs }}>
      <SectionHeader
        title={t('title')}
        subtitle={t('subtitle')}
        link={{ label: t('reportCard'), onPress: () => navigation.navigate('ReportCard') }}
      />
      <ListGroup>
        {weakDomains.map(readiness => (
          <FocusRow
            key={readiness.domainId}
            readiness={readiness}
            isStarting={isStarting && readiness.domainId === selectedDomainId}
            onPress={() => practiceDomain(readiness.domainId)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
