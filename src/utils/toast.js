import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

/** Shows and speaks `message`. `variant` is success, error or info. */
export function showToast(variant, message) {
  toast[variant](message);
  AccessibilityInfo.announceForAccessibility(message);
}
