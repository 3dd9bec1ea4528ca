import { useT } from "@car-auction/client";
import type { ReactNode } from "react";
import { Button } from "./button";
import { Screen } from "./screen";

export function MissingPage(): ReactNode {
  const t = useT();
  return (
    <Screen title={t("common.pageMissing")}>
      <Button label={t("common.goHome")} href="/" />
    </Screen>
  );
}
