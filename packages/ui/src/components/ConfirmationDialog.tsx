import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ContentCard } from './ContentCard';
import { LabeledButton } from './LabeledButton';
import { ScaledText } from './ScaledText';

export interface ConfirmationDialogProps {
  title: string;
  description: string;
  /** Names the destructive action. */
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. The system's alert would ignore the app's text size. */
export function ConfirmationDialog(props: ConfirmationDialogProps) {
  const { title, description, confirmLabel, onConfirm, onCancel } = props;
  const { palette, reduceMotion } = useTheme();
  return (
    <Modal transparent animationType={reduceMotion ? 'none' : 'fade'} onRequestClose={onCancel}>
      <SafeAreaView style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <ContentCard accessibilityViewIsModal onAccessibilityEscape={onCancel}>
            <View style={styles.text}>
              <ScaledText variant="subtitle" role="heading">
                {title}
              </ScaledText>
              <ScaledText>{description}</ScaledText>
            </View>
            <LabeledButton label={confirmLabel} variant="danger" onPress={onConfirm} />
            <LabeledButton label="Cancel" onPress={onCancel} />
          </ContentCard>
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.margin },
  text: { gap: SPACE.sm, paddingVertical: SPACE.xs },
});
