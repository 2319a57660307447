import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LandscapeScreen } from '../../components/landscape/Landscape';
import { useHasElapsed } from '../../components/useHasElapsed';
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

export function OnboardingPage({
  page,
  title,
  notices,
  primaryAction,
  secondaryAction,
  children,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  // The second tap of a double tap must not answer the page that the first one opened.
  const isDisabled = !useHasElapsed(DOUBLE_TAP_MS);
  const isShortScreen = useIsShortScreen();

  const heading = (
    <AppText variant="title" role="heading" isCentered>
      {title}
    </AppText>
  );
  const wordmark = (
    <AppText variant="overline" color="overline" isCentered>
      {t('appName')}
    </AppText>
  );
  // On a short screen the heading replaces the wordmark, which keeps the main button in view.
  const sky = <View style={styles.sky}>{isShortScreen ? heading : wordmark}</View>;

  return (
    <LandscapeScreen scene={PAGE_SCENES[page]} sky={sky}>
      {isShortScreen ? (
        <View style={styles.shortSpacer} />
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      <NoticeList notices={notices} isCompact />
      {children}
      <View style={[styles.actions, { marginTop: isShortScreen ? space.xs : space.md }]}>
        <PageIndicator page={page} />
        <Button
          {...primaryAction}
          disabled={isDisabled}
          style={[styles.action, styles.primaryAction]}
        />
        <Button variant="text" {...secondaryAction} disabled={isDisabled} style={styles.action} />
      </View>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: 'center' },
  heading: { marginVertical: space.gutter },
  shortSpacer: { height: space.sm },
  actions: { gap: space.xs },
  // Overrides the disabled opacity, which would flash each time that a page opens.
  action: { opacity: 1 },
  primaryAction: { marginTop: space.xs },
});
