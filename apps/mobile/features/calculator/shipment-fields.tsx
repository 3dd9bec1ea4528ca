import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { SOURCE_NAMES, SOURCES, US_STATES, VEHICLE_TYPES } from "@car-auction/rules/vocabulary";
import { Notice, Select } from "@car-auction/ui";
import type { ReactNode } from "react";
import { Choice } from "./choice";
import type { Calculation } from "./use-calculation";
import { describeShipment } from "./wording";

interface ShipmentFieldsProps {
  calculation: Calculation;
  lot: Lot | undefined;
}

export function ShipmentFields({ calculation: { car, set }, lot }: ShipmentFieldsProps): ReactNode {
  const t = useT();
  const states = US_STATES.map((value) => ({ value, label: t(`lot.state.${value}`) })).sort(
    (a, b) => (a.label < b.label ? -1 : 1),
  );
  const ofLot = lot && describeShipment(t, lot);
  return (
    <>
      <Choice
        label={t("lot.field.source")}
        values={SOURCES}
        nameOf={(source) => SOURCE_NAMES[source]}
        value={car.source}
        onChange={(source) => set("source", source)}
      />
      <Choice
        label={t("lot.field.vehicleType")}
        values={VEHICLE_TYPES}
        nameOf={(type) => t(`lot.vehicleType.${type}`)}
        value={car.vehicleType}
        onChange={(type) => set("vehicleType", type)}
      />
      {lot?.vehicleTypeGuessed && car.vehicleType === lot.vehicleType && (
        <Notice icon="help-circle-outline" text={t("calculator.form.guessed")} />
      )}
      <Select
        label={t("lot.field.usState")}
        options={states}
        value={car.usState}
        onChange={(state) => set("usState", state)}
      />
      {ofLot && ofLot !== describeShipment(t, car) && (
        <Notice tone="warning" text={t("calculator.differsFromLot", { lot: ofLot })} />
      )}
    </>
  );
}
