import { useNavigation } from "expo-router";

import { navigateBack } from "../navigation";

/** Returns a function that closes the calling screen. It does nothing once the user has left that screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigateBack();
    }
  };
}
