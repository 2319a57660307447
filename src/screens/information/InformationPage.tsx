import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListScreen } from '../../components/ListScreen';
import { space } from '../../theme/tokens';

interface InformationPageProps {
  title: string;
  /** The paragraph under the title. */
  lead: string;
  children: ReactNode;
}

export function InformationPage({ title, lead, children }: InformationPageProps) {
  return (
    <ListScreen title={title}>
      {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
      <View tabIndex={0} style={styles.lead}>
        <AppText>{lead}</AppText>
      </View>
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  lead: { marginTop: space.sm, marginBottom: space.lg },
});
