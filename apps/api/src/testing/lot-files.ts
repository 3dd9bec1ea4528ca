import type { ImportResult } from "@car-auction/contract/imports-staff";
import { after, DAY } from "@car-auction/rules/time";
import { sampleLots } from "../demo/sample-lots";

/** A made-up row with every column of Copart's sales data, in its order and spelling. */
const COPART_ROW = {
  Id: 1,
  "Yard number": 15,
  "Yard name": "GA - ATLANTA WEST",
  "Sale Date M/D/CY": 0,
  "Day of Week": "",
  "Sale time (HHMM)": 1000,
  "Time Zone": "EST",
  "Item#": 0,
  "Lot number": 60000001,
  "Vehicle Type": "V",
  Year: 2020,
  Make: "HONDA",
  "Model Group": "CRV",
  "Model Detail": "CR-V",
  "Body Style": "4DR SPORT UTILITY",
  Color: "CHARCOAL",
  "Damage Description": "FRONT END",
  "Secondary Damage": "",
  "Sale Title State": "GA",
  "Sale Title Type": "ST",
  "Has Keys-Yes or No": "YES",
  "Lot Cond. Code": "D",
  VIN: "2HKRW2H50LH000001",
  Odometer: 41250,
  "Odometer Brand": "A",
  "Est. Retail Value": 21500.5,
  "Repair cost": 12040.25,
  Engine: "1.5L 4",
  Drive: "ALL WHEEL DRIVE",
  Transmission: "AUTOMATIC",
  "Fuel Type": "GAS",
  Cylinders: "4",
  "Runs/Drives": "Run & Drive Verified",
  "Sale Status": "On Minimum Bid",
  "High Bid =non-vix,Sealed=Vix": "500.0",
  "Special Note": "",
  "Location city": "AUSTELL",
  "Location state": "GA",
  "Location ZIP": "30168 0000",
  "Location country": "USA",
  "Currency Code": "USD",
  "Image Thumbnail":
    "photos.example.test/v1/AUTH_svc.pdoc00001/lpp/0126/00000000000000000000000000000001_thb.jpg",
  "Create Date/Time": "2026-01-05-08.00.00.000001",
  "Grid/Row": " A010",
  "Make-an-Offer Eligible": "N",
  "Buy-It-Now Price": 0,
  "Image URL":
    "http://lists.example.test/v1/lotImages/60000001?country=us&brand=cprt&yardNumber=15",
  Trim: "EX",
  "Last Updated Time": "2026-01-05T12:00:00Z",
  Rentals: "N",
  Wholesale: "N",
  "Seller Name": "",
  "Offsite Address1": "",
  "Offsite State": "",
  "Offsite City": "",
  "Offsite Zip": "",
  "Sale Light": "",
  AutoGrade: "",
  Announcements: "",
};

export type CopartRow = Partial<Record<keyof typeof COPART_ROW, string | number>>;

export const BID = "High Bid =non-vix,Sealed=Vix";
export const SALE_DATE = "Sale Date M/D/CY";

export const copartDay = (day: Date) => Number(day.toISOString().slice(0, 10).replaceAll("-", ""));

export function copartTable(rows: CopartRow[]) {
  return [Object.keys(COPART_ROW), ...rows.map((row) => Object.values({ ...COPART_ROW, ...row }))];
}

/** As Copart writes it: text in quotes, and quotes inside it not escaped. */
export function copartCsv(rows: CopartRow[]) {
  const quote = (cell: string | number) => (typeof cell === "string" ? `"${cell}"` : cell);
  return copartTable(rows)
    .map((cells) => `${cells.map(quote).join(",")}\r\n`)
    .join("");
}

/** Varied lots that all import, with an inch mark in one row of 5,000. */
export function manyCopartRows(count: number, now: Date): CopartRow[] {
  return sampleLots(count, now).map((lot, position) => {
    // Neither lot numbers nor VINs come in order, so index writes are scattered.
    const lotNumber = 40_000_000 + ((position * 7919) % 50_000_017);
    const photo = (lot.vin ?? "").repeat(2).toLowerCase();
    return {
      Id: position + 1,
      "Lot number": lotNumber,
      [SALE_DATE]: lot.saleAt ? copartDay(after(lot.saleAt, DAY)) : 0,
      [BID]: `${lot.currentBid}.0`,
      Year: lot.year,
      Make: lot.make.toUpperCase(),
      "Model Group": lot.model.toUpperCase().slice(0, 10),
      "Model Detail": lot.model.toUpperCase(),
      "Body Style": position % 3 === 0 ? "" : lot.vehicleType.toUpperCase(),
      Color: lot.color?.toUpperCase() ?? "",
      "Damage Description": lot.damage.toUpperCase(),
      VIN: lot.vin ?? "",
      Odometer: lot.odometer ?? 0,
      "Location state": lot.usState,
      "Special Note": position % 5000 === 17 ? 'WHEELS 20"' : "",
      "Image Thumbnail": `photos.example.test/v1/AUTH_svc.pdoc00001/lpp/0126/${photo}_thb.jpg`,
      "Image URL": `http://lists.example.test/v1/lotImages/${lotNumber}?country=us&brand=cprt&yardNumber=15`,
    };
  });
}

export async function uploadLots(
  url: string,
  headers: Record<string, string>,
  contents: string | Blob,
  fields: Record<string, string> = { source: "A" },
) {
  const form = new FormData();
  form.set("file", new File([contents], "lots.csv"));
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  const response = await fetch(`${url}/api/staff/lots/import`, {
    method: "POST",
    headers,
    body: form,
  });
  const body = (await response.json()) as ImportResult & {
    code?: string;
    message?: string;
    data: { importId: string };
  };
  return { ...body, httpStatus: response.status };
}
