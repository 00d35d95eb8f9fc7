import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { StackRoutes } from "../models/routes";

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
