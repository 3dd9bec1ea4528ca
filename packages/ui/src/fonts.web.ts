import { FontDisplay } from "expo-font";

export const TEXT_FONTS = {
  "FiraGO-Regular": { uri: require("../fonts/FiraGO-Regular.woff2"), display: FontDisplay.SWAP },
  "FiraGO-SemiBold": { uri: require("../fonts/FiraGO-SemiBold.woff2"), display: FontDisplay.SWAP },
};
export const ICON_FONT = require("../fonts/Icons.woff2");
