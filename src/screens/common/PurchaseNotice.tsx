import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FadeInView } from '../../components/atoms/FadeInView';
import { Callout } from '../../components/molecules/Callout';
import type { PurchaseOutcome } from '../../hooks/useStorePurchase';
import type { Tone } from '../../theme';

const TONE_BY_OUTCOME: Partial<Record<PurchaseOutcome, Tone>> = {
  alreadyOwned: 'info',
  cancelled: 'neutral',
  pending: 'warning',
  unverified: 'warning',
  verified: 'info',
};

/** Explains why a purchase or a restore has left the learner without Pro. */
export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome }): ReactElement {
  const { t } = useTranslation('paywall', { keyPrefix: 'outcomes' });
  return (
    <FadeInView>
      <Callout
        tone={TONE_BY_OUTCOME[outcome] ?? 'danger'}
        icon={outcome === 'pending' ? Hourglass : undefined}
        title={t(`${outcome}.title`)}
        message={t(`${outcome}.message`)}
      />
    </FadeInView>
  );
}
