import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

export const TOAST_DURATION_MS = 4000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  Toast.show({ text1: message, props: { action }, visibilityTime: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveFailureToast(): void {
  showToast("That couldn’t be saved. Check that your phone has free storage.");
}
