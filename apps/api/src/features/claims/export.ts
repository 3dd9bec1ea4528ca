import { localeOf } from "@car-auction/locales/all";
import type { Language } from "@car-auction/rules/vocabulary";
import type { Hono } from "hono";
import pLimit from "p-limit";
import type { Context } from "../../platform/context";
import { requireSignedUrl, signUrl } from "../../platform/signed-urls";
import { writeClaimPdf } from "./pdf";
import type { ClaimRow } from "./tables";
import { getClaim } from "./thread";
import { describeClaim } from "./views";

// A claim's PDF holds all of its photos in memory.
const inTurn = pLimit(1);

export function claimPdfUrl(ctx: Context, claim: ClaimRow, language: Language): string {
  return signUrl(ctx, `/api/claims/${claim.id}/pdf/${language}`);
}

export function serveClaimPdf(app: Hono, ctx: Context): void {
  app.get("/claims/:id/pdf/:language", async (c) => {
    requireSignedUrl(ctx, c.req.url);
    const locale = localeOf(c.req.param("language") as Language);
    const claim = await describeClaim(ctx, await getClaim(ctx, c.req.param("id")));
    return c.body(await inTurn(() => writeClaimPdf(ctx, claim, locale)), 200, {
      "content-type": "application/pdf",
      "content-disposition": `inline; filename="${claim.number}.pdf"`,
      "cache-control": "no-store",
    });
  });
}
