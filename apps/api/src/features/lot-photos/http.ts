import type { Hono } from "hono";
import type { Context } from "../../platform/context";
import { getLot } from "../lots/service";
import { PHOTO_WIDTHS, type PhotoSize, placeholderFor, readLotPhoto } from "./service";

/** Needs no session: listings are public, and picture requests carry no token. */
export function serveLotPhotos(app: Hono, ctx: Context): void {
  app.get("/lots/:id/photos/:position{\\d+}", async (c) => {
    const lot = await getLot(ctx, c.req.param("id"));
    const asked = c.req.query("size") ?? "full";
    const size = (Object.hasOwn(PHOTO_WIDTHS, asked) ? asked : "full") as PhotoSize;
    const photo = await readLotPhoto(ctx, lot, Number(c.req.param("position")), size).catch(
      (err) => {
        ctx.log.debug({ err }, "could not fetch a lot photo");
        return null;
      },
    );
    return c.body(photo ?? (await placeholderFor(ctx, lot, size)), 200, {
      "content-type": "image/jpeg",
      "cache-control": `public, max-age=${photo ? 86_400 : 60}`,
    });
  });
}
