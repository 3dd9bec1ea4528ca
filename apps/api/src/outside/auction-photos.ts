import { LIMITS } from "@car-auction/rules/limits";
import { z } from "zod";
import type { Context } from "../platform/context";
import { download } from "./download";

const MAX_PHOTOS = 40;

const photoListReply = z.object({
  lotImages: z.array(
    z.object({
      sequence: z.coerce.number(),
      link: z.array(
        z.object({
          url: z.string().trim(),
          isThumbNail: z.boolean().catch(false),
          isHdImage: z.boolean().catch(false),
        }),
      ),
    }),
  ),
});

/** URLs come from imported files, so only hosts that the operator listed are contacted. */
export function mayFetch(ctx: Context, address: string): boolean {
  const url = URL.parse(address);
  return (
    url !== null && /^https?:$/.test(url.protocol) && ctx.config.PHOTO_HOSTS.includes(url.host)
  );
}

export async function fetchFromAuction(ctx: Context, url: string): Promise<Buffer> {
  if (!mayFetch(ctx, url)) throw new Error("The photo's host is not in PHOTO_HOSTS");
  const { status, bytes } = await download(url, LIMITS.photoBytes);
  if (status !== 200) throw new Error(`The auction answered ${status}`);
  return bytes;
}

/** The best picture of each entry in Copart's list, in order, without its engine sounds. */
export async function fetchPhotoList(ctx: Context, listUrl: string): Promise<string[]> {
  const { lotImages } = photoListReply.parse(
    JSON.parse((await fetchFromAuction(ctx, listUrl)).toString()),
  );
  return lotImages
    .toSorted((a, b) => a.sequence - b.sequence)
    .flatMap(({ link }) => {
      const pictures = link.filter(({ url }) => /\.(jpe?g|png|webp)(\?|$)/i.test(url));
      const best =
        pictures.find((each) => each.isHdImage) ??
        pictures.find((each) => !each.isThumbNail) ??
        pictures[0];
      return best?.url ?? [];
    })
    .slice(0, MAX_PHOTOS);
}
