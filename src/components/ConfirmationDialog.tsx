import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { useScreenInsets } from './useScreenInsets';

interface ConfirmationDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  onConfirm(): void;
  /** Called by Cancel, Android back and the VoiceOver escape gesture. */
  onCancel(): void;
}

/** Asks before a destructive action. The caller closes it in both callbacks. */
export function ConfirmationDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        onAccessibilityEscape={onCancel}
        style={styles.scrim}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.panel}>
          <AppText variant="heading" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
          <Button variant="destructiveFilled" label={confirmLabel} onPress={onConfirm} />
          <Button variant="outlined" label={t('cancel')} onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    gap: space.sm,
    padding: space.gutter,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.panel,
  },
  message: { marginBottom: space.md },
});
