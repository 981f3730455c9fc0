import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { TonedIcon } from '../theme/symbols';

const SUCCESS_ICON: TonedIcon = { icon: 'check', tone: 'success' };

export function showToast(message: string, tonedIcon = SUCCESS_ICON): void {
  Toast.show({ type: 'message', text1: message, props: tonedIcon });
  AccessibilityInfo.announceForAccessibility(message);
}
