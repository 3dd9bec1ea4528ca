import { and, eq } from "drizzle-orm";
import type { Hono } from "hono";
import type { Context } from "../../platform/context";
import { found } from "../../platform/errors";
import { requireSignedUrl } from "../../platform/signed-urls";
import { signedIn } from "../account/guard";
import { looksLikePdf } from "./prepare";
import { mediaUrl, readMedia } from "./service";
import { media } from "./tables";
import { storeUpload } from "./uploads";

export const mediaRoutes = {
  upload: signedIn.media.upload.handler(async ({ context: { ctx, user }, input }) => {
    const bytes = new Uint8Array(await input.file.arrayBuffer());
    return { url: mediaUrl(ctx, await storeUpload(ctx, user, bytes)) };
  }),

  link: signedIn.media.link.handler(async ({ context: { ctx, user }, input }) => {
    const isStaff = user.staffRoles.length > 0;
    const [file] = await ctx.db
      .select({ id: media.id })
      .from(media)
      .where(and(eq(media.id, input.id), isStaff ? undefined : eq(media.ownerId, user.id)));
    return { url: mediaUrl(ctx, found(file).id) };
  }),
};

export function serveMedia(app: Hono, ctx: Context): void {
  app.get("/media/:id{[0-9a-f-]+}", async (c) => {
    requireSignedUrl(ctx, c.req.url);
    const size = c.req.query("size") === "thumb" ? "thumb" : "full";
    const bytes = found(await readMedia(ctx, c.req.param("id"), size));
    return c.body(bytes, 200, {
      "content-type": looksLikePdf(bytes) ? "application/pdf" : "image/jpeg",
      "cache-control": "private, max-age=600",
      "x-content-type-options": "nosniff",
    });
  });
}
