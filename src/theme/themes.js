import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { FONTS } from "./typography";

export const LIGHT_THEME = {
  ...MD3LightTheme,
  colors: LIGHT_COLORS,
  fonts: FONTS,
};
export const DARK_THEME = {
  ...MD3DarkTheme,
  colors: DARK_COLORS,
  fonts: FONTS,
};
