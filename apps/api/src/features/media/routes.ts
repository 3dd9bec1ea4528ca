import { and, eq } from "drizzle-orm";
import { found } from "../../platform/errors";
import { signedIn } from "../account/guard";
import { mediaUrl } from "./service";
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
