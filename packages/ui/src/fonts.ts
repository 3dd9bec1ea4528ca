export const TEXT_FONTS = {
  "FiraGO-Regular": require("../fonts/FiraGO-Regular.ttf"),
  "FiraGO-SemiBold": require("../fonts/FiraGO-SemiBold.ttf"),
};
export const ICON_FONT = require("../fonts/Icons.ttf");
