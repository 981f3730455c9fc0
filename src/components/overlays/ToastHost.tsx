import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { floatingShadow, spacing } from '../../theme/dimensions';
import type { TonedIcon } from '../../theme/symbols';
import IconTile from '../IconTile';
import Card from '../layout/Card';
import ListRow from '../ListRow';

// Clears the tab bar and a footer with one button.
const BOTTOM_OFFSET = 88;

const TOAST_CONFIG = {
  message: ({ isVisible, text1 = '', props }: ToastConfigParams<TonedIcon>) =>
    isVisible && (
      <Card style={styles.toast}>
        <ListRow leading={<IconTile {...props} size={36} />} title={text1} />
      </Card>
    ),
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xl,
    paddingVertical: 0,
    boxShadow: floatingShadow,
  },
});

export default ToastHost;
