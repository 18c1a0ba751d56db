import { useNavigation } from '@react-navigation/native';

import type { NamedLocation } from '@/api/types';

export function useOpenRouteOptions(): (destination: NamedLocation) => void {
  const navigation = useNavigation();
  return ({ name, address, lat, lon }) =>
    navigation.navigate('RouteOptions', {
      destination: { name, address, lat, lon },
    });
}
