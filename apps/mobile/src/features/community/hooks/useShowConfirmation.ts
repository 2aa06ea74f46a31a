import { useNavigation } from '@react-navigation/native';

import type { ToastContent } from '../../../components/Toast';
import { useShowToast } from '../../../providers/ToastProvider';

/** Returns a function that shows a toast only on the focused screen, so that a slow reply never disturbs Help now. */
export function useShowConfirmation(): (toast: ToastContent) => void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  return (toast) => {
    if (navigation.isFocused()) showToast(toast);
  };
}
