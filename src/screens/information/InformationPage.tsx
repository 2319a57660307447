import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
      <AppText style={styles.lead}>{lead}</AppText>
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  lead: { marginTop: space.sm, marginBottom: space.lg },
});
