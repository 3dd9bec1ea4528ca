import { cellsOf } from "@car-auction/contract/rate-draft";
import { rulesOf } from "@car-auction/rules/rate-changes";
import { readXlsx, writeXlsx } from "hucre/xlsx";
import { describe, expect, test } from "vitest";
import { readSheet } from "./read-sheet";
import { sampleRates } from "./shipped-rates";
import { writeSheet } from "./write-sheet";

const rates = { ...(await sampleRates()), id: 2 };
const read = (table, content, unnamed = {}) =>
  readSheet({ table, file: new Blob([content]), part: "buyer", ...unnamed }, rates);
const problemsIn = (table, text) =>
  read(table, text).then(
    () => [],
    (error) => error.data.problems.map(({ line, column, reason }) => [line, column, reason]),
  );
const FEES = "bid_from,bid_to,fee_usd,fee_percent\n";
const SHIPPING = "us_state,vehicle_type,inland_usd,ocean_usd\n";

test("a tariff saved by Excel with a title, semicolons, dollar signs and state names", async () => {
  const text =
    '\ufeffTariff 2027;;;;\r\n\r\nState;Ocean ($);Inland ($);Port;Vehicle Type\r\nNew Jersey;$1,850;$325;Newark;\r\n;;;;\r\n texas ;"$1,250.00";1 025;Houston;SUV\r\nКалифорния;2,425E+03;;;All\r\n';
  expect((await read("shipping", text)).shipping).toEqual([
    { usState: "NJ", vehicleType: null, port: "Newark", inland: 325, ocean: 1850 },
    { usState: "TX", vehicleType: "suv", port: "Houston", inland: 1025, ocean: 1250 },
    { usState: "CA", vehicleType: null, port: "", inland: null, ocean: 2425 },
  ]);
});

test("fee rows that name no auction or part go to the chosen ones", async () => {
  const text = `${FEES}1000,,,"7,5%"\n0,999,50,\n`;
  expect((await read("fees", text, { source: "B", part: "internet" })).fees).toEqual([
    { source: "B", part: "internet", bidFrom: 1000, bidTo: null, auctionFee: 0, percent: 7.5 },
    { source: "B", part: "internet", bidFrom: 0, bidTo: 999, auctionFee: 50, percent: 0 },
  ]);
  expect((await read("fees", text)).fees.map((band) => band.source)).toEqual(["A", "B", "A", "B"]);
});

test.each([
  "2027-01-15",
  "15.01.2027",
  "1/15/2027",
  "15/01/2027",
  "15 Jan 2027",
  new Date("2027-01-15"),
])("the lari rate's date as %s", async (date) => {
  const rows = [
    ["Rule", "Value"],
    ["Lari to the dollar", "2,7015"],
    ["lari date", date],
  ];
  const { rules } = await read("rules", await writeXlsx({ sheets: [{ name: "Rates", rows }] }));
  expect(rules).toEqual({ lariPerDollar: "2.7015", lariDate: "2027-01-15" });
});

test.each([
  ["fees", `${FEES}0,99,1,\n200,,25,\n`, 3, "bidFrom", "rates.gap"],
  ["fees", `${FEES}100,,25,\n`, 2, "bidFrom", "rates.gap"],
  ["fees", `${FEES}0,99,1,\n\n99,,25,\n`, 4, "bidFrom", "rates.overlap"],
  ["fees", `${FEES}0,,1,\n100,,25,\n`, 3, "bidFrom", "rates.overlap"],
  ["fees", `${FEES}0,99,1,\n100,500,25,\n`, 3, "bidTo", "rates.noLastBand"],
  ["fees", `${FEES}0,99,250,\n100,,25,\n`, 3, "auctionFee", "rates.falls"],
  ["fees", `${FEES}0,,-25,\n`, 2, "auctionFee", "notNegative"],
  ["fees", `${FEES}0,,,-6\n`, 2, "percent", "notNegative"],
  ["fees", `${FEES}0,,,\n`, 2, "auctionFee", "required"],
  ["fees", `${FEES}0,,,0.06\n`, 2, "percent", "rates.bareFraction"],
  ["fees", `source,${FEES}Manheim,0,,5,\n`, 2, "source", "rates.source"],
  ["shipping", `${SHIPPING}NJ,,($325),1850\n`, 2, "inland", "notNegative"],
  ["shipping", `${SHIPPING}NJ,,325,0\n`, 2, "ocean", "rates.zero"],
  ["shipping", `${SHIPPING}NJ,,325,1.850\n`, 2, "ocean", "amount.ambiguous"],
  ["shipping", `${SHIPPING}NJ,,325.50,1850\n`, 2, "inland", "amount.fraction"],
  ["shipping", `${SHIPPING}Ontario,,325,1850\n`, 2, "usState", "rates.state"],
  ["shipping", `${SHIPPING}NJ,boat,325,1850\n`, 2, "vehicleType", "rates.vehicleType"],
  ["shipping", `${SHIPPING}NJ,?,325,1850\n`, 2, "vehicleType", "rates.vehicleType"],
  ["shipping", `${SHIPPING}NJ,,325,1850\nNew Jersey,,1,2\n`, 3, "usState", "rates.repeated"],
  ["rules", "rule,value\nvat,18\n", 2, "rule", "rates.unknownRule"],
  ["rules", "rule,value\nfixedFees,-1\n", 2, "value", "notNegative"],
  ["rules", "rule,value\nlariPerDollar,2.7\n", 2, "value", "rates.lariUndated"],
  ["rules", "rule,value\nlariPerDollar,2.7\nlariDate,01/02/2027\n", 3, "value", "rates.day"],
])("%s %j is refused at row %i, %s: %s", async (table, text, ...problem) => {
  expect(await problemsIn(table, text)).toEqual([problem]);
});

describe.each(["csv", "xlsx"])("an exported %s", (format) => {
  const port = '=HYPERLINK("x"), ფოთი';
  const risky = {
    ...rates,
    shipping: [{ ...rates.shipping[0], port }, ...rates.shipping.slice(1)],
  };

  test("reads back unchanged", async () => {
    const again = async (table) =>
      (await read(table, await writeSheet(risky, table, format)))[table];
    expect(await again("fees")).toEqual(risky.fees);
    expect(await again("shipping")).toEqual(risky.shipping);
    expect(await again("rules")).toEqual(cellsOf(rulesOf(risky)));
  });

  test("keeps text as text", async () => {
    const file = await writeSheet(risky, "shipping", format);
    if (format === "csv") expect(await file.text()).toContain(`"'=HYPERLINK(""x""), ფოთი"`);
    else {
      const [sheet] = (await readXlsx(await file.arrayBuffer())).sheets;
      expect(sheet.rows[1]).toEqual(["AK", null, port, 2325, 2425]);
      expect([...(sheet.cells?.values() ?? [])].filter((cell) => cell.formula)).toEqual([]);
    }
  });
});
