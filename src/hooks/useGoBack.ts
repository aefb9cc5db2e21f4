import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen. One that a link opened may have none beneath it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };
}
