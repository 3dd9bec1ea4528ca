import { useFormat, useT } from "@car-auction/client";
import type { LariRate, Rates } from "@car-auction/rules/rates";
import { Chip } from "@car-auction/ui";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const usePreference = create(
  persist(() => ({ inLari: false }), {
    name: "calculator-currency",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export interface Currency {
  /** Null while figures are in dollars. */
  lari: LariRate | null;
  sign: string;
  write(amount: number): string;
}

export function useCurrency(rates: Rates): Currency {
  const format = useFormat();
  const lari = usePreference(({ inLari }) => inLari) ? rates.lari : null;
  return lari ? { lari, sign: "₾", write: format.gel } : { lari, sign: "$", write: format.usd };
}

interface CurrencySwitchProps {
  rates: Rates;
  onSwitch?(toLari: boolean, rate: LariRate): void;
}

export function CurrencySwitch({ rates, onSwitch }: CurrencySwitchProps): ReactNode {
  const t = useT();
  const showsLari = useCurrency(rates).lari !== null;
  const { lari } = rates;
  if (!lari) return null;
  return (
    <View role="radiogroup" aria-label={t("calculator.currency.label")} className="flex-row gap-1">
      {[false, true].map((inLari) => (
        <Chip
          key={String(inLari)}
          role="radio"
          label={t(inLari ? "calculator.currency.gel" : "calculator.currency.usd")}
          text={inLari ? "₾" : "$"}
          selected={inLari === showsLari}
          onPress={() => {
            if (inLari !== showsLari) onSwitch?.(inLari, lari);
            usePreference.setState({ inLari });
          }}
        />
      ))}
    </View>
  );
}
