import { dayAt } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import { announce, EVERYONE, STAFF } from "../../platform/changes";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { signedIn } from "../account/guard";
import { logStaffAction } from "../audit/service";
import { listComingHolidays, MAX_HOLIDAYS, readBankDetails } from "./service";
import { bankDetails, holidays } from "./tables";

const routes = signedIn.staff.settings;

export const settingsStaffRoutes = {
  bank: routes.bank.handler(async ({ context: { ctx } }) => ({ bank: await readBankDetails(ctx) })),

  setBank: routes.setBank.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => {
      const before = await readBankDetails(tx);
      const details = { ...input, isSample: !!before?.isSample && before.iban === input.iban };
      await tx.db
        .insert(bankDetails)
        .values(details)
        .onConflictDoUpdate({ target: bankDetails.id, set: details });
      await logStaffAction(tx, {
        staffId: user.id,
        action: "staff.settings.actions.bankChanged",
        details: { ...input, before },
      });
      announce(tx, EVERYONE, "settings", "wallet");
      return { ok: true as const };
    }),
  ),

  holidays: routes.holidays.handler(async ({ context: { ctx } }) => ({
    items: await listComingHolidays(ctx),
  })),

  addHoliday: routes.addHoliday.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => {
      if (input.day < dayAt(tx.clock.now())) throw refusal("HOLIDAY_IN_PAST");
      const others = (await listComingHolidays(tx)).filter(({ day }) => day !== input.day);
      if (others.length >= MAX_HOLIDAYS)
        throw refusal("TOO_MANY_HOLIDAYS", { limit: MAX_HOLIDAYS });
      await tx.db
        .insert(holidays)
        .values(input)
        .onConflictDoUpdate({ target: holidays.day, set: input });
      await logStaffAction(tx, {
        staffId: user.id,
        action: "staff.settings.actions.holidayAdded",
        details: input,
      });
      announce(tx, STAFF, "settings");
      return { ok: true as const };
    }),
  ),

  removeHoliday: routes.removeHoliday.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => {
      const [removed] = await tx.db.delete(holidays).where(eq(holidays.day, input.day)).returning();
      if (removed) {
        await logStaffAction(tx, {
          staffId: user.id,
          action: "staff.settings.actions.holidayRemoved",
          details: removed,
        });
        announce(tx, STAFF, "settings");
      }
      return { ok: true as const };
    }),
  ),
};
