import { signedIn } from "../account/guard";
import { getLot, toLot } from "./service";

export const lotRoutes = {
  get: signedIn.lots.get.handler(async ({ context, input }) =>
    toLot(await getLot(context.ctx, input.id)),
  ),
};
