import { useNavigation } from '@react-navigation/native';

export function useOpenOfflineRoutes(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', {
      screen: 'Saved',
      params: { section: 'routes' },
    });
}
