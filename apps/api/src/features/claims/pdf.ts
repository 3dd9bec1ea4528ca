import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Claim } from "@car-auction/contract/claim";
import type { Locale } from "@car-auction/locales";
import {
  claimFacts,
  entryHeadline,
  listingFacts,
  placeName,
} from "@car-auction/locales/claim-facts";
import { mediaIdOf } from "@car-auction/rules/media";
import type { Context } from "../../platform/context";
import { type PdfWriter, type Picture, writePdf } from "../../platform/pdf/writer";
import { getUser } from "../account/service";
import { readMedia } from "../media/service";

const PHOTO_ROW_HEIGHT = 190;

/** Leaves out listing photos that could not be copied: the auction is not asked again here. */
async function readPictures(
  ctx: Context,
  urls: string[],
  size: "full" | "thumb",
): Promise<Picture[]> {
  const pictures: Picture[] = [];
  for (const mediaId of urls.map(mediaIdOf)) {
    const bytes = mediaId && (await readMedia(ctx, mediaId, size));
    if (bytes) pictures.push({ bytes });
  }
  return pictures;
}

function drawTimeline(pdf: PdfWriter, claim: Claim, locale: Locale): void {
  const { t, format } = locale;
  pdf.heading(t("cars.timeline"));
  pdf.table(
    [{ style: { ink: "muted" } }, { style: { bold: true } }, { share: 1.5 }],
    claim.car.events.map(({ at, stage, place, note }) => [
      format.dateTime(at),
      t(`cars.stage.${stage}`),
      [placeName(place, locale), note].filter(Boolean).join("\n"),
    ]),
  );
}

async function drawPhotos(
  ctx: Context,
  pdf: PdfWriter,
  claim: Claim,
  { t }: Locale,
): Promise<void> {
  const evidence = await readPictures(ctx, claim.photos, "full");
  if (evidence.length > 0) {
    pdf.heading(t("claims.compare.claimPhotos"), PHOTO_ROW_HEIGHT);
    pdf.pictures(evidence, 2);
  }
  for (const { group, photos } of claim.car.photoGroups) {
    const earlier = await readPictures(ctx, photos, "thumb");
    if (earlier.length === 0) continue;
    pdf.heading(t(`cars.photosAt.${group}`), PHOTO_ROW_HEIGHT);
    pdf.pictures(earlier);
  }
}

async function drawThread(
  ctx: Context,
  pdf: PdfWriter,
  claim: Claim,
  locale: Locale,
): Promise<void> {
  const { t, format } = locale;
  pdf.heading(t("claims.thread.title"));
  for (const message of claim.messages) {
    const byline = [t(`claims.pdf.from.${message.from}`), format.dateTime(message.at)].join(" · ");
    const headline = entryHeadline(message, locale);
    pdf.makeRoom(40);
    pdf.paragraph(byline, { size: 8, ink: "muted" });
    if (headline) pdf.paragraph(headline, { bold: true });
    if (message.text) pdf.paragraph(message.text);
    // The first message's photos are the claim's own, already drawn large.
    if (message.position > 1) pdf.pictures(await readPictures(ctx, message.photos, "thumb"));
    pdf.gap(4);
    await letOthersRun();
  }
}

/** Written from the buyer's view of the claim, which has no internal notes. */
export async function writeClaimPdf(
  ctx: Context,
  claim: Claim,
  locale: Locale,
): Promise<Buffer<ArrayBuffer>> {
  const { t, language } = locale;
  const buyer = await getUser(ctx, claim.userId);
  const title = t("claims.numbered", { number: claim.number });
  const footer = t("claims.pdf.footer", { number: claim.number, at: ctx.clock.now() });

  return writePdf({ title, language, footer }, async (pdf) => {
    pdf.title(title, claim.carName);
    pdf.facts([
      [t("claims.pdf.claimant"), [buyer.name, buyer.email, buyer.phone].filter(Boolean).join("\n")],
      [t("claims.facts.status"), t(`claims.status.${claim.status}`)],
      ...claimFacts(claim, locale),
    ]);
    pdf.paragraph(claim.description);
    pdf.heading(t("cars.listing"));
    pdf.facts(listingFacts(claim.car, locale));
    drawTimeline(pdf, claim, locale);
    await drawPhotos(ctx, pdf, claim, locale);
    await drawThread(ctx, pdf, claim, locale);
  });
}
