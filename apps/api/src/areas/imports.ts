import { keepAppearancesCurrent } from "../features/appearances/service";
import type { Area } from "../platform/area";

export const importsArea = {
  routes: {},
  staffRoutes: {},
  start: keepAppearancesCurrent,
} satisfies Area;
