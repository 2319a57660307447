import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LandscapeScreen } from '../../components/landscape/Landscape';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { space } from '../../theme/tokens';
import { NoticeList, type Notice } from '../information/NoticeList';
import { DOUBLE_TAP_MS, PAGE_SCENES, type PageName } from './onboardingPages';
import { PageIndicator } from './PageIndicator';

interface PageAction {
  label: string;
  onPress(): void;
}

interface OnboardingPageProps {
  page: PageName;
  title: string;
  notices: readonly Notice[];
  primaryAction: PageAction;
  secondaryAction: PageAction;
  /** A control between the notices and the buttons. */
  children?: ReactNode;
}

/** False at first, so that the second tap of a double tap cannot answer the page that it opened. */
function useAcceptsTaps(): boolean {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return acceptsTaps;
}

export function OnboardingPage({
  page,
  title,
  notices,
  primaryAction,
  secondaryAction,
  children,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  const acceptsTaps = useAcceptsTaps();
  const gap = useIsShortScreen() ? space.md : space.gutter;

  const wordmark = (
    <View style={styles.wordmark}>
      <AppText variant="overline" color="overline" isCentered>
        {t('appName')}
      </AppText>
    </View>
  );

  return (
    <LandscapeScreen scene={PAGE_SCENES[page]} sky={wordmark}>
      <AppText variant="title" role="heading" isCentered style={{ marginVertical: gap }}>
        {title}
      </AppText>
      <NoticeList notices={notices} isCompact />
      {children}
      <View
        style={[styles.actions, { marginTop: gap - space.sm }, !acceptsTaps && styles.ignoresTaps]}
      >
        <PageIndicator page={page} />
        <Button {...primaryAction} style={styles.primaryAction} />
        <Button variant="text" {...secondaryAction} />
      </View>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: space.xs },
  ignoresTaps: { pointerEvents: 'none' },
  primaryAction: { marginTop: space.xs },
});
