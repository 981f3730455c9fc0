import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimation } from '../../hooks/useAnimation';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/dimensions';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../layout/Row';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

const SheetPanel = ({ title, onClose, children }: SheetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useAnimation(220);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [320, 0],
  });
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: progress },
        ]}
      >
        <Pressable
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
});

export default SheetPanel;
