import { typedAmount } from "@car-auction/contract/amount-field";
import { positiveDollars } from "@car-auction/contract/base";
import { zodResolver } from "@hookform/resolvers/zod";
import { type UseFormReturn, useForm } from "react-hook-form";
import { z } from "zod";

const amountForm = z.object({ amount: typedAmount.pipe(positiveDollars) });

export function useAmountForm(
  initial: string,
): UseFormReturn<{ amount: string }, unknown, { amount: number }> {
  return useForm({ resolver: zodResolver(amountForm), defaultValues: { amount: initial } });
}
