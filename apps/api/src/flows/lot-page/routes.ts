import { signedIn } from "../../features/account/guard";
import { countLotPhotos } from "../../features/lot-photos/service";
import { getLot, photoPaths, toLot } from "../../features/lots/service";
import { recallsFor } from "../../features/recalls/service";

export const lotPageRoutes = {
  get: signedIn.lots.get.handler(async ({ context: { ctx }, input }) =>
    toLot(await getLot(ctx, input.id)),
  ),

  photos: signedIn.lots.photos.handler(async ({ context: { ctx }, input }) => ({
    items: photoPaths(input.id, await countLotPhotos(ctx, await getLot(ctx, input.id))),
  })),

  recalls: signedIn.lots.recalls.handler(async ({ context: { ctx }, input }) => ({
    items: (await recallsFor(ctx, await getLot(ctx, input.id)))?.recalls ?? [],
  })),
};
