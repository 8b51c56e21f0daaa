import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import Ionicons from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { loadAsync } from "expo-font";

/** The icon font is part of the native project on a phone, and the side panel uses all four. */
export function loadFonts(): Promise<void> {
  return loadAsync({ Ionicons, Nunito_600SemiBold, Nunito_800ExtraBold, Nunito_900Black });
}
