import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { Header } from '../../../../components/organisms/Header';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import type { TutorLanguage, TutorQuota } from '../../../../services/api/tutorApi';
import { createStyles } from '../../../../theme';
import type { ReplyLanguage } from '../hooks/useReplyLanguage';

const LANGUAGES: TutorLanguage[] = ['en', 'taglish'];
// Window widths, in dp at font scale 1.
const MIN_FULL_SUBTITLE_WIDTH_DP = 375;
const MIN_INLINE_TOGGLE_WIDTH_DP = 290;

interface ChatHeaderProps {
  quota: TutorQuota | undefined;
  replyLanguage: ReplyLanguage;
}

export function ChatHeader({ quota, replyLanguage }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation('tutor');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { language, isTaglishEligible, changeLanguage } = replyLanguage;
  const isToggleInline = width / fontScale >= MIN_INLINE_TOGGLE_WIDTH_DP;
  const isSubtitleShort = isTaglishEligible && width / fontScale < MIN_FULL_SUBTITLE_WIDTH_DP;
  const subtitleKey = isSubtitleShort ? 'messagesLeftShort' : 'messagesLeft';

  const toggle = isTaglishEligible && (
    <View style={isToggleInline ? styles.inlineToggle : styles.stackedToggle}>
      <SegmentedControl
        label={t('language.label')}
        options={LANGUAGES.map(value => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onChange={changeLanguage}
      />
    </View>
  );

  return (
    <>
      <Header
        title={t('title')}
        subtitle={quota && t(subtitleKey, { count: quota.remainingCount })}
        titleAlign="left"
        onBack={navigation.goBack}
        actions={isToggleInline && toggle}
      />
      {!isToggleInline && toggle}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inlineToggle: { marginRight: spacing.md },
  stackedToggle: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
}));
