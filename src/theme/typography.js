import { OpenSans_300Light } from "@expo-google-fonts/open-sans/300Light";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";

export const FONT_SOURCES = {
  MaterialDesignIcons,
  OpenSans_300Light,
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  OpenSans_700Bold,
};

// Android picks a loaded font by family alone, so the weight is part of the family name.
export const FONT_FAMILIES = {
  light: "OpenSans_300Light",
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

function createVariant(weight, fontSize, lineHeight, letterSpacing = 0) {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontWeight: "normal",
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const FONTS = {
  default: {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: "normal",
    letterSpacing: 0,
  },
  displayLarge: createVariant("light", 64, 78, -2),
  displayMedium: createVariant("semibold", 44, 56, -1.5),
  displaySmall: createVariant("bold", 44, 58, -1),
  headlineLarge: createVariant("bold", 32, 42, -0.5),
  headlineMedium: createVariant("semibold", 28, 38),
  headlineSmall: createVariant("bold", 22, 30),
  titleLarge: createVariant("bold", 20, 28),
  titleMedium: createVariant("bold", 16, 22),
  titleSmall: createVariant("bold", 14, 20),
  bodyLarge: createVariant("regular", 16, 24),
  bodyMedium: createVariant("regular", 14, 20),
  bodySmall: createVariant("regular", 12, 17),
  labelLarge: createVariant("semibold", 14, 20),
  labelMedium: createVariant("bold", 13, 18),
  labelSmall: createVariant("semibold", 12, 17),
};
