export { BRAND_GRADIENT, type ColorToken } from "../tokens";
export { Accordion } from "./accordion";
export { Badge, type Tone } from "./badge";
export { Button, IconButton } from "./button";
export { Card, Section } from "./card";
export { Chip, Segments } from "./chip";
export { cn } from "./class-names";
export { ConfirmSheet } from "./confirm-sheet";
export { Countdown } from "./countdown";
export { DateField } from "./date-field";
export { EmailSignIn } from "./email-sign-in";
export { announceToReader, tick } from "./feedback";
export { Field } from "./field";
export { FormField } from "./form-field";
export { Icon, type IconName } from "./icon";
export { FormScroll } from "./keyboard";
export { KitRoot } from "./kit-root";
export { LanguagePicker } from "./language-picker";
export { ListScreen } from "./list-screen";
export { MissingPage } from "./missing-page";
export { Pulse } from "./motion";
export { ActionError, Notice, OfflineNotice } from "./notice";
export { CopyFact, Fact, MenuRow } from "./rows";
export {
  BottomClearance,
  Screen,
  ScreenHeader,
  useBottomClearance,
  usePullToRefresh,
} from "./screen";
export { Select } from "./select";
export { Sheet, SheetBanner } from "./sheet";
export { Empty, Loaded, QueryFallback, Spinner, StaleNotice } from "./states";
export { Tappable } from "./tappable";
export { Text } from "./text";
export { useColors, useIsDark } from "./theme";
export { toast } from "./toast";
export { Checkbox, Toggle } from "./toggles";
