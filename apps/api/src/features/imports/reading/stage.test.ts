import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { writeXlsx } from "hucre/xlsx";
import Papa from "papaparse";
import { afterAll, describe, expect, test } from "vitest";
import { BID, copartCsv, copartTable, SALE_DATE } from "../../../testing/lot-files";
import { readCarName } from "./names";
import { stageFile } from "./stage";
import { readStagedFile } from "./staged-file";

const folder = await mkdtemp(join(tmpdir(), "car-auction-stage-"));
afterAll(() => rm(folder, { recursive: true }));

async function read(contents, source = "A") {
  const [filePath, stagedPath] = [join(folder, "file"), join(folder, "staged")];
  await writeFile(filePath, contents);
  const { skipped } = await stageFile({
    filePath,
    stagedPath,
    source,
    now: new Date("2027-01-06"),
  });
  const lots = [];
  for await (const entries of readStagedFile(stagedPath)) {
    for (const { lotNumber, listing } of entries
      .filter((entry) => entry.fingerprint)
      .map((entry) => entry.read())) {
      lots.push({
        lotNumber,
        ...listing.facts,
        saleAt: listing.saleAt,
        currentBid: listing.currentBid,
      });
    }
  }
  return { lots, skipped: skipped.map(({ line, code }) => [line, code]) };
}

const problemWith = (contents, source = "A") =>
  read(contents, source).catch((error) => error.problem);

const ROWS = [
  { [SALE_DATE]: 20270115, "Sale time (HHMM)": 700, "Time Zone": "PST" },
  {
    "Lot number": 60000002,
    [SALE_DATE]: 20270203,
    Make: "TOYT",
    "Model Detail": " rav4 ",
    "Body Style": "",
  },
  {
    "Lot number": 60000003,
    VIN: "F10GCP00001",
    Odometer: 0,
    "Sale Title Type": "ZZ",
    [BID]: "10700.0",
  },
];

describe("Copart's file", () => {
  test("a row becomes a lot in our own terms", async () => {
    const { lots } = await read(copartCsv(ROWS));
    expect(lots[0]).toEqual({
      lotNumber: "60000001",
      vin: "2HKRW2H50LH000001",
      year: 2020,
      make: "Honda",
      model: "CR-V",
      modelGroup: null,
      trim: "EX",
      odometer: 41250,
      odometerBrand: "actual",
      damage: "front",
      secondaryDamage: null,
      titleType: "salvage",
      titleFlags: [],
      usState: "GA",
      city: "Austell",
      saleAt: "2027-01-15T15:00:00.000Z",
      saleTerms: "minimum_bid",
      currentBid: 500,
      vehicleType: "suv",
      vehicleTypeGuessed: false,
      engineCc: 1500,
      fuel: "petrol",
      drive: "all",
      transmission: "automatic",
      color: "gray",
      runCondition: "runs_and_drives",
      hasKeys: true,
      photoCount: 1,
      photoSource: {
        kind: "auction",
        urls: [expect.stringMatching(/^https:\/\/photos\.example\.test\/.*1_ful\.jpg$/)],
        listUrl:
          "https://lists.example.test/v1/lotImages/60000001?country=us&brand=cprt&yardNumber=15",
      },
    });
    expect(lots[1]).toMatchObject({
      make: "Toyota",
      model: "RAV4",
      vehicleType: "suv",
      vehicleTypeGuessed: true,
    });
    expect(lots[2]).toMatchObject({
      odometer: null,
      titleType: "other",
      saleAt: null,
      currentBid: 10700,
    });
    expect(lots[2].vin).toBeUndefined();
  });

  test("each row that is left out has its line and reason", async () => {
    const faults = {
      country: { "Location country": "CAN", "Location state": "ON" },
      vehicleType: { "Vehicle Type": "L" },
      state: { "Location state": "PR" },
      year: { Year: "20" },
      make: { Make: "" },
      lotNumber: { "Lot number": "6.0E+07" },
      duplicate: { "Lot number": 60000001 },
      saleDate: { [SALE_DATE]: 20270231 },
      saleTime: { [SALE_DATE]: 20270115, "Sale time (HHMM)": "" },
      timeZone: { [SALE_DATE]: 20270115, "Time Zone": "XYZ" },
      price: { [BID]: "3.000" },
      odometer: { Odometer: "many" },
    };
    const rows = Object.values(faults).map((fault, at) => ({ "Lot number": 100 + at, ...fault }));
    const { lots, skipped } = await read(copartCsv([{}, ...rows]));
    expect(lots).toHaveLength(1);
    expect(skipped).toEqual(Object.keys(faults).map((code, at) => [at + 3, code]));
  });

  test("unescaped inch marks lose no row and spoil no neighbour", async () => {
    const clean = await read(copartCsv(ROWS));
    const note = fc.array(fc.constantFrom('20"', '6" LIFT', "RIMS", "8'6\"", '"AS IS" SALE'), {
      minLength: 1,
      maxLength: 4,
    });
    const column = fc.constantFrom("Special Note", "Announcements", "Seller Name", "Yard name");
    await fc.assert(
      fc.asyncProperty(
        note,
        fc.constantFrom(" ", ", "),
        column,
        fc.nat(2),
        async (words, gap, name, at) => {
          const rows = ROWS.with(at, { ...ROWS[at], [name]: words.join(gap) });
          expect(await read(copartCsv(rows))).toEqual(clean);
        },
      ),
      { seed: 20270106, numRuns: 100 },
    );
  });

  test("a quote that never closes costs only its own row", async () => {
    const [header, ...lines] = copartCsv(ROWS).split("\r\n");
    const { lots, skipped } = await read([header, '9,1,"GA - BROK', ...lines].join("\n"));
    expect([lots.length, skipped]).toEqual([3, [[2, "malformed"]]]);
  });

  const table = copartTable(ROWS);
  const respelt = (column, spell) =>
    table.map((cells, line) =>
      cells.map((cell, at) =>
        line > 0 && cell && table[0][at] === column ? spell(String(cell)) : cell,
      ),
    );
  const dated = (format) =>
    Papa.unparse(respelt(SALE_DATE, (day) => day.replace(/(....)(..)(..)/, format)));

  test.each([
    ["semicolons and a BOM", `\ufeff${Papa.unparse(table, { delimiter: ";" })}`],
    ["tabs in UTF-16", Buffer.from(`\ufeff${Papa.unparse(table, { delimiter: "\t" })}`, "utf16le")],
    [
      "a title and blank rows",
      `Lots, January\n\n${Papa.unparse(table).replaceAll("\r\n", "\n,,,\n")}`,
    ],
    [
      "lower-case headers",
      Papa.unparse(
        table.with(
          0,
          table[0].map((name) => name.toLowerCase()),
        ),
      ),
    ],
    [
      "a note over two lines",
      Papa.unparse(respelt("Yard name", (name) => `${name}\n"second", line`)),
    ],
    [
      "decimal commas",
      Papa.unparse(
        respelt(BID, (bid) => bid.replace(".", ",")),
        { delimiter: ";" },
      ),
    ],
    [
      "grouped digits",
      Papa.unparse(respelt("Lot number", (lot) => Number(lot).toLocaleString("en"))),
    ],
    [
      "points for thousands",
      Papa.unparse(
        respelt("Odometer", (miles) =>
          Number(miles).toLocaleString("de", { minimumFractionDigits: 1 }),
        ),
      ),
    ],
    ["full-width digits", copartCsv(ROWS).replaceAll("2020", "２０２０")],
    ["ISO dates", dated("$1-$2-$3")],
    ["Georgian dates", dated("$3.$2.$1")],
    ["US dates", dated("$2/$3/$1")],
    ["British dates", dated("$3/$2/$1")],
  ])("%s give the same lots", async (_, contents) => {
    expect(await read(contents)).toEqual(await read(copartCsv(ROWS)));
  });

  test("a workbook with date cells gives the same lots", async () => {
    const rows = respelt(SALE_DATE, (day) => new Date(day.replace(/(....)(..)(..)/, "$1-$2-$3")));
    const workbook = await writeXlsx({
      sheets: [{ name: "Lots", rows: [["January"], [], ...rows] }],
    });
    expect(await read(workbook)).toEqual(await read(copartCsv(ROWS)));
    expect(await problemWith(workbook.slice(0, -200))).toMatchObject({ code: "TABLE_UNREADABLE" });
  });

  test.each([
    ["TABLE_EMPTY", "", {}],
    ["TABLE_EMPTY", copartCsv([]), {}],
    ["TABLE_IS_WEB_PAGE", "\n<html><body>Session expired</body></html>", {}],
    ["TABLE_UNREADABLE", "%PDF-1.7", {}],
    ["TABLE_NO_HEADER", "name,phone\nSample Buyer,500\n", {}],
    ["TABLE_MISSING_COLUMNS", "lotNumber,year,make\n1,2020,Kia\n", { columns: "model, usState" }],
    ["TABLE_CUT_SHORT", copartCsv(ROWS).slice(0, -100), { line: 4 }],
    ["TABLE_CUT_SHORT", copartCsv(ROWS).slice(0, -9), { line: 4 }],
    ["TABLE_CUT_SHORT", `${copartCsv(ROWS)}<html><h1>504</h1>\n</html>\n`, { line: 5 }],
    ["TABLE_CUT_SHORT", `${copartCsv(ROWS).slice(0, -100)}<!DOCTYPE html>\n`, { line: 4 }],
    ["TABLE_CUT_SHORT", copartCsv(ROWS).replace("\r\n", "\r\n1,2\r\n").slice(0, -100), { line: 5 }],
    ["IMPORT_WRONG_SOURCE", "stockNumber,year,make,model,locationState\n", { found: "IAA" }],
    [
      "IMPORT_AMBIGUOUS_DATE",
      copartCsv([{ [SALE_DATE]: "02/03/2027" }]),
      { line: 2, value: "02/03/2027" },
    ],
  ])("a whole file is refused with %s", async (code, contents, data) => {
    expect(await problemWith(contents)).toMatchObject({ code, data });
  });
});

describe("an IAA table", () => {
  test("IAA's own headers", async () => {
    const { lots } = await read(
      `stockNumber,year,make,model,vehicleClass,auctionDateTime,mileage,odometerUnit,odometerBrand,titleType,titleCode,titleBrand,primaryDamage,branchState,locationState,engine,fuelType,runAndDrive,hasKeys
45000001,2018,FORD,F150,Truck,2027-01-22 16:30:00.000,160934,km,NOT REQUIRED/EXEMPT,BillOfSale,CLR,REBUILT,LEFT & RIGHT SIDE,TX,OK,"2.7L V-6 DOHC, 325HP",FlexibleFuel,True,False
45000002,2021,TESLA,MODEL 3,Sedan,1900-01-01 00:00:00.000,0,mi,ACTUAL,BillOfSale,SAL,FLOOD,SALT WATER,FL,FL,,Electric,False,True
45000003,2012,KIA,RIO,Sedan,,5,mi,ACTUAL,BillOfSale,ORG,PARTS ONLY,ENGINE BURN,NY,NY,1.6L I-4,Gasoline,,
`,
      "B",
    );
    expect(lots).toMatchObject([
      {
        model: "F-150",
        vehicleType: "pickup",
        saleAt: "2027-01-22T16:30:00.000Z",
        odometer: 100000,
        odometerBrand: "exempt",
        titleType: "rebuilt",
        damage: "side",
        usState: "OK",
        engineCc: 2700,
        fuel: "petrol",
        runCondition: "runs_and_drives",
        hasKeys: false,
      },
      {
        model: "Model 3",
        saleAt: null,
        odometer: null,
        titleType: "salvage",
        titleFlags: ["flood"],
        damage: "flood",
        fuel: "electric",
        runCondition: "unstated",
      },
      { make: "Kia", model: "Rio", titleType: "non_repairable", damage: "burn_engine" },
    ]);
  });

  test.each([
    "2027-01-22T16:30:00Z",
    "2027-01-22T20:30:00+04:00",
    "22.01.2027 16:30",
    "1/22/27 4:30 PM",
    "Jan 22, 2027 11:30 EST",
    "22-Jan-2027 16:30:00",
    "46409.6875",
  ])("the data model's headers, with the sale at %s", async (saleAt) => {
    const { lots } = await read(
      `lotNumber;year;make;model;usState;titleType;damage;currentBid;saleAt\n7;2019;chevy;malibu;New Jersey;bill_of_sale;hail;$1,250;${saleAt}`,
      "B",
    );
    expect(lots).toMatchObject([
      {
        make: "Chevrolet",
        model: "Malibu",
        usState: "NJ",
        titleType: "bill_of_sale",
        damage: "hail",
        currentBid: 1250,
        saleAt: "2027-01-22T16:30:00.000Z",
      },
    ]);
  });
});

test.each([
  ["titleType", "Clean Title", { titleType: "clean" }],
  ["titleType", "not clean", { titleType: "other" }],
  ["titleType", "Salvage Certificate - Flood", { titleType: "salvage", titleFlags: ["flood"] }],
  ["titleType", "Rebuilt title", { titleType: "rebuilt" }],
  ["titleType", "Parts Only", { titleType: "non_repairable" }],
  ["titleType", "Certificate of Destruction", { titleType: "non_repairable" }],
  ["titleType", "Salvage bill of sale", { titleType: "bill_of_sale" }],
  ["damage", "Water damage", { damage: "flood" }],
  ["damage", "Fire", { damage: "burn" }],
  ["damage", "Front end damage", { damage: "front" }],
  ["odometer", "TMU", { odometer: null }],
])("%s typed as %s", async (column, text, expected) => {
  const table = `lotNumber,year,make,model,usState,${column}\n7,2019,Kia,Soul,TX,${text}`;
  expect((await read(table, "B")).lots).toMatchObject([expected]);
});

test("a workbook's sale day with no time is not taken for midnight", async () => {
  const rows = [
    ["lotNumber", "year", "make", "model", "usState", "saleAt"],
    [7, 2019, "Kia", "Soul", "TX", new Date("2027-01-22")],
  ];
  const workbook = await writeXlsx({ sheets: [{ name: "Lots", rows }] });
  expect(await read(workbook, "B")).toEqual({ lots: [], skipped: [[2, "saleTime"]] });
});

test.each([
  ["BMW", "530", "I", "530I", { make: "BMW", model: "530", modelGroup: "5 Series", trim: "i" }],
  [
    "MERCEDES-BENZ",
    "S",
    "550",
    "S 550",
    { make: "Mercedes-Benz", model: "S", modelGroup: "S-Class", trim: "550" },
  ],
  ["LEXS", "RX", "350", "RX350", { make: "Lexus", model: "RX", trim: "350" }],
  ["CHEV", "SILVERADO", "1500", "SILVERADO 1500", { model: "Silverado", usualType: "pickup" }],
  ["HOND", "CRV", "", "CR-V", { make: "Honda", model: "CR-V" }],
  ["FORD", "F150", "", "F 150", { model: "F-150" }],
  ["CHRY", "TOWN & COUNTRY", "", "Town and Country", { model: "Town & Country" }],
  ["MAZDA", "3", "", "MAZDA3", { model: "Mazda3" }],
  [
    "LAND ROVER",
    "RANGE ROVER SPORT",
    "",
    "Range Rover Sport",
    { make: "Land Rover", model: "Range Rover Sport" },
  ],
])("%s %s is spelt one way from both auctions", (make, model, trim, iaaModel, expected) => {
  const copart = readCarName({ make, model, trim, modelGroup: "" });
  expect(copart).toMatchObject(expected);
  expect(readCarName({ make, model: iaaModel, trim: "", modelGroup: "" })).toEqual(copart);
});
