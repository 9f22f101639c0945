import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { AllParams } from "@/lib/device/navigation";

export function useGo(): NativeStackNavigationProp<AllParams> {
  return useNavigation<NativeStackNavigationProp<AllParams>>();
}
