import { randomBytes } from "node:crypto";
import { Readable } from "node:stream";
import { emailSchema } from "@car-auction/contract/account";
import { STAFF_ROLES } from "@car-auction/contract/base";
import { SOURCES } from "@car-auction/rules/vocabulary";
import { Hono } from "hono";
import { z } from "zod";
import { backupRoutes } from "../backup/routes";
import { findOrCreateUser, listStaff, toUser, updateUser } from "../features/account/service";
import { explainSkipped, getImport, toLotImport } from "../features/imports/history";
import { acceptFile, decideHeldImport, receiveFile } from "../features/imports/intake";
import { publishWaiting } from "../features/imports/publisher";
import { readSkipped } from "../features/imports/storage";
import { type Context, perServer } from "../platform/context";
import { inTransaction } from "../platform/database/transaction";
import { refusal } from "../platform/errors";
import { hashesMatch } from "../platform/signed-urls";
import { asRefusal } from "../platform/tables-in/upload";

/** New at every start, and written only to a file that the server's own user can read. */
export const commandTokenOf = perServer(() => randomBytes(32).toString("base64url"));

const importQuery = z.object({
  source: z.enum(SOURCES),
  fileName: z.string(),
  full: z.stringbool(),
  confirm: z.stringbool(),
});

const staffBody = z.object({
  email: emailSchema,
  name: z.string().optional(),
  roles: z.array(z.enum(STAFF_ROLES)).optional(),
});

function importRoutes(ctx: Context): Hono {
  return new Hono()
    .post("/", async (c) => {
      const { confirm, ...order } = importQuery.parse(c.req.query());
      const file = await receiveFile(ctx, () => Readable.from(c.req.raw.body ?? [])).catch(
        asRefusal,
      );
      let row = await acceptFile(ctx, file, { ...order, origin: "command" });
      if (confirm && row.status === "held") {
        row = await inTransaction(ctx, (tx) => decideHeldImport(tx, file.importId, "confirm"));
      }
      return c.json(toLotImport(row));
    })
    .get("/:id", async (c) => {
      void publishWaiting(ctx);
      return c.json(toLotImport(await getImport(ctx, c.req.param("id"))));
    })
    .get("/:id/skipped", async (c) => {
      const { id } = await getImport(ctx, c.req.param("id"));
      return c.json(explainSkipped(await readSkipped(ctx, id), "en"));
    });
}

function staffRoutes(ctx: Context): Hono {
  return new Hono().post("/", async (c) => {
    const { email, name, roles } = staffBody.parse(await c.req.json());
    const member = await inTransaction(ctx, async (tx) => {
      const isFirst = (await listStaff(tx)).length === 0;
      const user = await findOrCreateUser(tx, email, "en");
      const held = [...user.staffRoles, ...(roles ?? (isFirst ? STAFF_ROLES : ["operator"]))];
      const staffRoles = STAFF_ROLES.filter((role) => held.includes(role));
      return updateUser(tx, user.id, { staffRoles, name });
    });
    return c.json(toUser(member));
  });
}

/** What the `car-auction` commands call, since only one process may open a data folder. */
export function serveCommands(app: Hono, ctx: Context): void {
  app.use("/commands/*", (c, next) => {
    if (hashesMatch(commandTokenOf(ctx), c.req.header("x-command-token") ?? "")) return next();
    throw refusal("NOT_FOUND");
  });
  app.get("/commands/ping", (c) => c.json({ ok: true }));
  app.route("/commands/imports", importRoutes(ctx));
  app.route("/commands/backups", backupRoutes(ctx));
  app.route("/commands/staff", staffRoutes(ctx));
}
