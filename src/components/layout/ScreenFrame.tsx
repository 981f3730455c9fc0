import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/dimensions';

export interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
}

/** Keeps the header, content and footer clear of the system bars and the keyboard. */
const ScreenFrame = ({ header, footer, children }: ScreenFrameProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the spacer for the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.frame,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.header}>{header}</View>
      {children}
      {footer && (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {footer}
        </View>
      )}
      {!hasTabBar && (
        <View
          style={{
            height: insets.bottom,
            backgroundColor: footer ? colors.surface : colors.background,
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});

export default ScreenFrame;
