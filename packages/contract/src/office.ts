import { z } from "zod";
import { emailSchema, userSchema } from "./account";
import { done, id, listOf, moment, pageOf, pageQuery, route, STAFF_ROLES } from "./base";

/** The most urgent first: a missed sale cannot be made up for. */
export const WORK_QUEUES = [
  "toPlace",
  "toRelay",
  "toRecord",
  "payments",
  "rates",
  "imports",
  "reports",
  "claims",
  "noShipping",
  "overdue",
] as const;
export type WorkQueue = (typeof WORK_QUEUES)[number];

export const staffRolesSchema = z.object({
  email: emailSchema,
  roles: z.array(z.enum(STAFF_ROLES)).max(STAFF_ROLES.length),
});

const loggedActionSchema = z.object({
  id: z.int(),
  at: moment,
  staffEmail: z.string(),
  /** A key in the language files, filled in from `details`. */
  action: z.string(),
  details: z.record(z.string(), z.unknown()),
  subjectId: z.string().nullable(),
  buyerId: id.nullable(),
  buyerEmail: z.string().nullable(),
});

export const officeContract = {
  closeAccount: route(
    "DELETE",
    "/me",
    "Delete the account; refused while money, bids or cars are open",
  ).output(done),
};

export const officeStaffContract = {
  waiting: route("GET", "/staff/waiting", "What is waiting for staff, most urgent first").output(
    listOf(z.object({ queue: z.enum(WORK_QUEUES), count: z.int(), oldestAt: moment.nullable() })),
  ),
  buyers: route("GET", "/staff/buyers", "Find buyers by name, email, phone or transfer reference")
    .input(pageQuery.extend({ query: z.string().trim().max(200).default("") }))
    .output(pageOf(userSchema.extend({ balance: z.int() }))),
  buyer: route("GET", "/staff/buyers/{id}", "One buyer's profile")
    .input(z.object({ id }))
    .output(userSchema),
  team: route("GET", "/staff/team", "Staff and their roles").output(listOf(userSchema)),
  setRoles: route(
    "PUT",
    "/staff/team",
    "Set an account's staff roles; none removes it from staff",
    { role: "admin" },
  )
    .input(staffRolesSchema)
    .output(userSchema),
  log: route("GET", "/staff/log", "Staff actions, newest first")
    .input(pageQuery.extend({ buyerId: id.optional() }))
    .output(pageOf(loggedActionSchema)),
};

export const officeErrors = {
  LAST_ADMIN: 409,
  ACCOUNT_IS_STAFF: 409,
  ACCOUNT_HAS_BIDS: 409,
  ACCOUNT_HAS_INVOICES: 409,
  ACCOUNT_HAS_MONEY: 409,
  ACCOUNT_HAS_CARS: 409,
  ACCOUNT_HAS_CLAIMS: 409,
} as const;
