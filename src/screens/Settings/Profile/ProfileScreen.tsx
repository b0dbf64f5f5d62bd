import { valibotResolver } from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_DISPLAY_NAME_LENGTH } from '../../../../engine/src/index.ts';
import { Button } from '../../../components/atoms/Button';
import { ListGroup } from '../../../components/molecules/ListGroup';
import { ListRow } from '../../../components/molecules/ListRow';
import { TextField } from '../../../components/molecules/TextField';
import { useToast } from '../../../components/organisms/toast/useToast';
import { Screen } from '../../../components/templates/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatDate, formatEmail } from '../../../i18n/formatters';
import type { RouteProps } from '../../../navigation/types';
import { selectUser } from '../../../store/account/selectors';
import { updateProfile } from '../../../store/account/thunks';

const profileSchema = v.object({
  displayName: v.pipe(v.string(), v.trim(), v.maxLength(MAX_DISPLAY_NAME_LENGTH)),
});

export function ProfileScreen({ navigation }: RouteProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { showToast } = useToast();
  const { createdAt, displayName, email } = useAppSelector(selectUser);
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(profileSchema),
    defaultValues: { displayName },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit(async profile => {
    try {
      await dispatch(updateProfile(profile));
      showToast({ tone: 'success', message: t('profile.saved') });
      if (navigation.isFocused()) {
        leaveScreen();
      }
    } catch (error) {
      handleError(error);
    }
  });

  return (
    <Screen
      title={t('profile.title')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('common:save')} isLoading={formState.isSubmitting} onPress={saveProfile} />
      }
    >
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            label={t('profile.name')}
            icon={UserRound}
            hint={t('profile.nameHint')}
            error={fieldState.error && t('profile.nameTooLong', { limit: MAX_DISPLAY_NAME_LENGTH })}
            characterLimit={MAX_DISPLAY_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            autoFocus
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={saveProfile}
          />
        )}
      />
      <ListGroup title={t('profile.email')}>
        <ListRow
          icon={Mail}
          iconTone="info"
          title={formatEmail(email)}
          subtitle={t('profile.joined', { date: formatDate(createdAt, 'PP') })}
        />
      </ListGroup>
      {discardDialog}
    </Screen>
  );
}
