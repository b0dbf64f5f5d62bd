import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { StateView } from '../../../../components/organisms/StateView';
import { Screen, type ScreenProps } from '../../../../components/templates/Screen';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch } from '../../../../hooks/useStore';
import { updateProfile } from '../../../../store/account/thunks';
import { OfflineNotice } from '../../components/OfflineNotice';

export function ConsentScreen(screenProps: Pick<ScreenProps, 'header' | 'overlay'>): ReactElement {
  const { t } = useTranslation('tutor', { keyPrefix: 'consent' });
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const handleError = useErrorHandler('tutor');
  const consent = useMutation({
    mutationFn: () => dispatch(updateProfile({ hasTutorConsent: true })),
    onError: handleError,
  });

  const footer = (
    <>
      <OfflineNotice />
      <Button label={t('agree')} isLoading={consent.isPending} onPress={() => consent.mutate()} />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <StateView illustration="tutor" title={t('title')} message={t('message')} isCompact />
      <ListGroup>
        <ListRow
          icon={Send}
          iconTone="tutor"
          title={t('sharedTitle')}
          subtitle={t('sharedMessage')}
        />
        <ListRow
          icon={ShieldCheck}
          iconTone="success"
          title={t('privateTitle')}
          subtitle={t('privateMessage')}
        />
        <ListRow
          icon={TriangleAlert}
          iconTone="warning"
          title={t('limitsTitle')}
          subtitle={t('limitsMessage')}
        />
      </ListGroup>
      <Stack gap="none" align="center">
        <Text variant="caption" align="center">
          {t('footnote')}
        </Text>
        <Button
          label={t('privacyPolicy')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </Stack>
    </Screen>
  );
}
