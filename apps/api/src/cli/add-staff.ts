import { emailSchema, type User } from "@car-auction/contract/account";
import { STAFF_ROLES, type StaffRole } from "@car-auction/contract/base";
import { Command, InvalidArgumentError } from "commander";
import { demoOption, withServer } from "./connection";

interface Options {
  role?: StaffRole[];
  name?: string;
  demo?: boolean;
}

function parseEmail(typed: string): string {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new InvalidArgumentError("That is not an email address.");
  return email;
}

function parseRoles(typed: string, earlier: StaffRole[] = []): StaffRole[] {
  const roles = typed.split(",").map((name) => {
    const role = STAFF_ROLES.find((known) => known === name.trim().toLowerCase());
    if (!role) throw new InvalidArgumentError(`Choose from ${STAFF_ROLES.join(", ")}.`);
    return role;
  });
  return [...earlier, ...roles];
}

export const addStaffCommand = new Command("add-staff")
  .description("let someone into the back office, or give a staff member more roles")
  .argument("<email>", "the address that they sign in with", parseEmail)
  .option(
    "--role <roles>",
    `any of ${STAFF_ROLES.join(",")} (default: all for the first staff member, then operator)`,
    parseRoles,
  )
  .option("--name <name>", "their full name")
  .addOption(demoOption)
  .addHelpText("after", "\nExit codes: 0 added, 1 failed, 2 wrong usage")
  .action((email: string, { role: roles, name, demo }: Options) =>
    withServer({ demo }, async (call) => {
      const body = JSON.stringify({ email, name, roles });
      const { staffRoles } = await call<User>("/staff", { method: "POST", body });
      console.log(`${email} can sign in at /staff as: ${staffRoles.join(", ")}`);
    }),
  );
