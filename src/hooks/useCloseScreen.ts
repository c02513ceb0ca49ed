import { useNavigation } from '@react-navigation/native';

/** The screen loses focus on the first call, so a double tap pops one screen only. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
