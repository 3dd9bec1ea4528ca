import { z } from "zod";
import { download } from "./download";

const MAX_REPLY_BYTES = 4 * 1024 * 1024;

const modelsReply = z.object({ results: z.array(z.object({ model: z.string() })) });
const recallsReply = z.object({
  results: z.array(
    z.object({
      NHTSACampaignNumber: z.string(),
      Component: z.string().catch(""),
      Summary: z.string().catch(""),
      /** DD/MM/YYYY */
      ReportReceivedDate: z.string().catch(""),
    }),
  ),
});
export type NhtsaRecall = z.infer<typeof recallsReply>["results"][number];

async function ask(baseUrl: string, path: string, query: Record<string, string>): Promise<unknown> {
  const { status, bytes } = await download(
    new URL(`${path}?${new URLSearchParams(query)}`, baseUrl),
    MAX_REPLY_BYTES,
  );
  // An empty result comes with status 400.
  if (status !== 200 && status !== 400) throw new Error(`NHTSA answered ${status}`);
  return JSON.parse(bytes.toString());
}

export async function fetchModelNames(
  baseUrl: string,
  make: string,
  year: number,
): Promise<string[]> {
  const reply = await ask(baseUrl, "/products/vehicle/models", {
    modelYear: String(year),
    make,
    issueType: "r",
  });
  return [...new Set(modelsReply.parse(reply).results.map(({ model }) => model))];
}

/** `model` must be spelt as NHTSA does: any other spelling finds nothing. */
export async function fetchRecalls(
  baseUrl: string,
  make: string,
  model: string,
  year: number,
): Promise<NhtsaRecall[]> {
  const reply = await ask(baseUrl, "/recalls/recallsByVehicle", {
    make,
    model,
    modelYear: String(year),
  });
  return recallsReply.parse(reply).results;
}
