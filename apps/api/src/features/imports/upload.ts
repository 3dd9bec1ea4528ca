import { rm } from "node:fs/promises";
import { PassThrough, Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ImportResult } from "@car-auction/contract/imports-staff";
import busboy from "busboy";
import type { Hono } from "hono";
import type { Context } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { asRefusal } from "../../platform/tables-in/upload";
import { authorize } from "../account/guard";
import { explainSkipped, problemOf, toLotImport } from "./history";
import { acceptFile, type ReceivedFile, receiveFile, refuseIfTooLarge } from "./intake";
import { waitForImport } from "./publisher";
import { tidyText } from "./reading/cells";
import { readSource, readYesOrNo } from "./reading/codes";
import { readSkipped } from "./storage";

const FORM_OVERHEAD = 64 * 1024;

interface Form {
  file: ReceivedFile;
  fileName: string;
  fields: Map<string, string>;
}

/** Streams the form's file to disk. Its other fields may come before the file or after it. */
async function receiveForm(ctx: Context, request: Request): Promise<Form> {
  const { headers } = request;
  const contentType = headers.get("content-type") ?? "";
  if (!/^multipart\/form-data;.*boundary=/i.test(contentType)) throw refusal("IMPORT_NO_FILE");
  refuseIfTooLarge(Number(headers.get("content-length")) - FORM_OVERHEAD);

  const fields = new Map<string, string>();
  let fileName: string | undefined;
  const parser = busboy({
    headers: { "content-type": contentType },
    defParamCharset: "utf8",
    limits: { fields: 10, fieldSize: 100, parts: 20 },
  });
  parser.on("field", (name, value) => fields.set(name, value));

  const file = await receiveFile(ctx, () => {
    const bytes = new PassThrough();
    parser.on("file", (name, stream, { filename }) => {
      stream.on("error", (error) => bytes.destroy(error));
      if (name !== "file" || fileName !== undefined) return void stream.resume();
      fileName = tidyText(filename ?? "");
      stream.pipe(bytes, { end: false });
    });
    // The file counts as whole only once the form's closing boundary has come.
    pipeline(Readable.from(request.body ?? []), parser).then(
      () => bytes.end(),
      (error) => bytes.destroy(error),
    );
    bytes.once("close", () => parser.destroy());
    return bytes;
  });
  if (fileName !== undefined) return { file, fileName, fields };
  await rm(file.path);
  throw refusal("IMPORT_NO_FILE");
}

async function importUpload(ctx: Context, request: Request): Promise<ImportResult> {
  const { user } = await authorize(ctx, request.headers, { staff: true });
  const { file, fileName, fields } = await receiveForm(ctx, request).catch(asRefusal);
  const source = readSource(fields.get("source") ?? "");
  if (!source) {
    await rm(file.path);
    throw refusal("IMPORT_NO_SOURCE");
  }
  const full = fields.get("full") === "on" || readYesOrNo(fields.get("full") ?? "") === "yes";

  let row = await acceptFile(ctx, file, {
    source,
    full,
    fileName,
    origin: "upload",
    staffId: user.id,
  });
  if (row.status === "publishing") row = await waitForImport(ctx, row.id);
  const problem = problemOf(row);
  if (problem) throw refusal(problem.code, problem.data);
  return {
    ...toLotImport(row),
    skipped: explainSkipped(await readSkipped(ctx, row.id), user.language),
  };
}

/** Serves the contract's `staff.imports.upload`, whose own handler would hold the file in memory. */
export function serveLotUpload(app: Hono, ctx: Context): void {
  app.post("/staff/lots/import", async (c) => c.json(await importUpload(ctx, c.req.raw)));
}
