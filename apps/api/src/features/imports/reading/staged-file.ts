import { hash } from "node:crypto";
import { createReadStream } from "node:fs";
import type { Listing } from "./listing";

// One line a lot, with its number and fingerprint in front: an unchanged lot is never parsed.

const FINGERPRINT_LENGTH = 16;

export interface StagedLot {
  lotNumber: string;
  fingerprint: string;
  line: number;
  updatedAt: string | null;
  listing: Listing;
}

export interface StagedEntry {
  lotNumber: string;
  /** Empty for a skipped row, which only shows that its lot has not left the listing. */
  fingerprint: string;
  read(): StagedLot;
}

export function stagedLine({
  lotNumber,
  line,
  updatedAt,
  listing,
}: Omit<StagedLot, "fingerprint">): string {
  const json = JSON.stringify(listing);
  const fingerprint = hash("sha1", json, "base64url").slice(0, FINGERPRINT_LENGTH);
  return `${lotNumber}\t${fingerprint}\t${line}\t${updatedAt ?? ""}\t${json}\n`;
}

export function mentionLine(lotNumber: string): string {
  return `${lotNumber}\t\n`;
}

function toStagedLot(text: string): StagedLot {
  const [lotNumber = "", fingerprint = "", line, updatedAt, json = ""] = text.split("\t");
  return {
    lotNumber,
    fingerprint,
    line: Number(line),
    updatedAt: updatedAt || null,
    listing: JSON.parse(json),
  };
}

function toEntry(text: string): StagedEntry {
  const gap = text.indexOf("\t");
  return {
    lotNumber: text.slice(0, gap),
    fingerprint: text.slice(gap + 1, gap + 1 + FINGERPRINT_LENGTH),
    read: () => toStagedLot(text),
  };
}

export async function* readStagedFile(path: string): AsyncGenerator<StagedEntry[]> {
  let rest = "";
  for await (const chunk of createReadStream(path, {
    encoding: "utf8",
    highWaterMark: 256 * 1024,
  })) {
    const lines = `${rest}${chunk}`.split("\n");
    rest = lines.pop() ?? "";
    yield lines.map(toEntry);
  }
}
