import type { Stop } from '@buscue/types';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AppStackParams = {
  Onboarding: undefined;
  Home: undefined;
  ChangeStop: undefined;
  ChooseBus: undefined;
  ArrivalWatch: undefined;
  RouteSign: undefined;
  Recognition: undefined;
  StopGuidance: { stop: Stop };
  StopNote: { stop: Stop };
  /** A null `routeId` shows the alerts of every route at the stop. */
  ServiceAlerts: { stopId: string; routeId: string | null };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof AppStackParams> = NativeStackScreenProps<
  AppStackParams,
  Name
>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<AppStackParams>>;
