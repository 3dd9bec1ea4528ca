import fc from "fast-check";
import { expect, test } from "vitest";
import { sampleLots } from "../../../demo/sample-lots";
import { indexWith } from "../../../testing/lot-index";
import { lotRow } from "../../../testing/lots";
import { sampleRates } from "../../calculator/shipped-rates";
import { searchLots } from "../results";
import { suggest } from "../suggestions";

const now = new Date("2027-03-01T08:00:00Z");
const rates = await sampleRates();
const MODELS = {
  Toyota: "Camry,RAV4,Prius,Prius Prime,Corolla,Highlander,4Runner,Land Cruiser,Sienna,Tacoma",
  Honda: "CR-V,CRV,Civic,Accord,Fit,Odyssey",
  Ford: "F-150,F150,F-250,Fusion,Escape,Mustang,Explorer,C-Max",
  BMW: "X5,X3,M5,530i,540,330i",
  Chrysler: "Town & Country",
  GMC: "Terrain",
  "Mercedes-Benz": "C 300,E350,GLE 350,G 63 AMG,Sprinter",
  Chevrolet: "Malibu,Cruze,Tahoe,Equinox,Camaro",
  Hyundai: "Elantra,Santa Fe,Tucson,Sonata",
  Volkswagen: "Jetta,Passat,Tiguan",
  Jeep: "Cherokee,Grand Cherokee,Wrangler,Compass",
  Subaru: "Forester,Outback,Crosstrek",
  Mazda: "3,Mazda3,CX-5",
  Lexus: "RX 350,GX 460",
  Dodge: "Challenger,Charger",
  Nissan: "Rogue,Leaf,Pathfinder",
  Mitsubishi: "Outlander",
  Porsche: "Cayenne",
  Audi: "Q7",
  Kia: "Soul,Sportage",
  Ram: "1500",
  Tesla: "Model 3,Model Y",
  "Land Rover": "Range Rover",
};
const named = Object.entries(MODELS).flatMap(([make, models]) =>
  models.split(",").map((model) => lotRow(now, { make, model, year: 2015 })),
);
const camry = (year: number, more = {}) => lotRow(now, { year, ...more });
const listed = camry(2021, { lotNumber: "41633106", vin: "4T1G11AK5MU456789", trim: "XSE" });
const index = indexWith(
  [...named, camry(2019), camry(2020, { fuel: "hybrid" }), listed],
  rates,
  now,
);
const search = (query: string) => searchLots(index, { query, page: 1 }, now.getTime());
const distinct = (values: unknown[]) => [...new Set(values)].sort().join();

test.each([
  ["F-150,F150", "f150|F 150|F-150|ford f-150|ф150"],
  ["CR-V,CRV", "crv|cr v|honda cr-v|хонда срв|ჰონდა ცრვ"],
  ["RAV4", "rav 4|rav4|RAV-4|рав 4|რავ4"],
  ["530i,540", "bmw 5 series|5 series|5-series|бмв 5 серия"],
  ["X5", "бмв х5|bmw x 5|ბმვ x5|бмв икс 5|bmv x5"],
  ["Camry", "toyta camri|тойота камри|ტოიოტა ქემრი|კამრი|cmary|toyota cam|ＣＡＭＲＹ"],
  ["Prius,Prius Prime", "ტოიოტა პრიუსი|приус|prius"],
  ["C 300", "mercedes c300|мерседес с300|benz c class|merc c-class|მერსედესი c 300"],
  ["E350", "e 350|mercedes e class"],
  ["G 63 AMG", "гелик|g63"],
  ["Malibu", "chevy malibu|шевроле малибу|შევროლე მალიბუ"],
  ["Grand Cherokee", "grand cheroke|джип гранд чероки|ჯიპი გრანდ ჩეროკი"],
  ["3,Mazda3", "mazda 3|mazda3|мазда 3"],
  ["Jetta", "vw jetta|фольксваген джетта|ფოლკსვაგენი ჯეტა|volkswagon jeta"],
  ["Elantra", "хендай элантра|ჰიუნდაი ელანტრა|hundai elentra"],
  ["Outback", "субару аутбек|სუბარუ აუტბეკი"],
  ["Fusion", "форд фьюжн|ფორდ ფიუჟენი"],
  ["Highlander", "хайлендер|ჰაილენდერი"],
  ["Challenger", "додж челленджер"],
  ["Cayenne", "порше кайен"],
  ["Outlander", "мицубиси аутлендер|მიცუბიში აუტლენდერი"],
  ["Range Rover", "рендж ровер|land rover"],
  ["Santa Fe", "санта фе|santafe"],
  ["Escape", "эскейп"],
  ["Civic", "сивик|цивик|hodna civic"],
  ["Q7", "აუდი q7|ауди"],
  ["1500", "ram1500|ram 1500"],
  ["Model 3", "tesla 3|тесла модел 3"],
  ["X5", "bmwx5|иьц ч5"],
  ["Camry", "toyotacamry|ещнщеф сфькн|ტოყოტა ცამრყ"],
  ["Town & Country", "town and country|town & country"],
  ["Leaf", "ниссан лиф|ნისან ლიფი"],
  ["Q7", "ауди ку7|кью 7"],
  ["Terrain", "джиэмси"],
  ["Range Rover", "რეინჯ როვერი"],
  ["Sonata", "хёндэ соната"],
  ["", "f350|honda camry|zzzz|camry tractor"],
])("finds %s", (models, queries) => {
  for (const query of queries.split("|")) {
    expect(distinct(search(query).items.map(({ model }) => model)), query).toBe(models);
  }
});

test.each([
  ["camry 2021", "2021"],
  ["camry 2019-2021", "2019,2020,2021"],
  ["2020 – 21 camry", "2020,2021"],
  ["камри 2019 года", "2019"],
  ["camry 2020+", "2020,2021"],
  ["camry hybrid", "2020"],
  ["camry xse", "2021"],
])("reads %s", (query, years) => {
  expect(distinct(search(query).items.map(({ year }) => year))).toBe(years);
});

test.each([
  "4T1G11AK5MU456789",
  " 4t1g11ak5 mu456789 ",
  "4TIG11AK5MU456789",
  "456789",
  "u456789",
  "MU456789",
  "41633106",
  "lot #41633106",
  "A-41633106",
  "https://www.copart.com/lot/41633106/salvage-2021-toyota-camry-xse-ga-atlanta",
  "Look: https://www.copart.com/ru/lot/41633106?utm_source=share",
])("finds one lot by %s", (query) => {
  expect(search(query).items.map(({ id }) => id)).toEqual([listed.id]);
});

test("says what it understood", () => {
  expect(search("toyta камри 2019-21 qqq").understood).toEqual([
    { kind: "name", value: "Toyota" },
    { kind: "name", value: "Camry" },
    { kind: "unknown", value: "qqq" },
    { kind: "year", value: "2019–2021" },
  ]);
});

test("shows a name once, and a link that it cannot read as one word", () => {
  const shown = (query: string) => search(query).understood.map(({ value }) => value);
  expect(shown("ленд ровер")).toEqual(["Land Rover"]);
  expect(shown("https://www.example.test/car/1")).toEqual(["https://www.example.test/car/1"]);
});

test("finds the sample lots, named as imports name them, by model alone or with its version", () => {
  const market = indexWith(sampleLots(600, now), rates, now);
  const find = (filters: object) => searchLots(market, { ...filters, page: 1 }, now.getTime());
  for (const [model, trim, spellings] of [
    ["530", "i", ["530", "530i", "530 I"]],
    ["RX", "350", ["RX", "RX 350", "rx350"]],
    ["C", "300", ["C-Class", "C 300", "c300"]],
  ] as const) {
    for (const spelling of spellings) {
      for (const { items } of [find({ query: spelling }), find({ model: [spelling] })])
        expect(distinct(items.map((lot) => `${lot.model}/${lot.trim}`))).toBe(`${model}/${trim}`);
    }
  }
  expect(find({ query: "bmw 530i" }).understood.map(({ value }) => value)).toEqual(["BMW", "530i"]);
  expect(find({ model: ["RX 450"] }).total).toBe(0);
  expect(find({ model: ["RX 350"] }).facets.make).toEqual({ Lexus: find({ query: "rx" }).total });
  expect(find({ make: ["Mercedes", "Chevy"] }).total).toBe(
    find({ make: ["Mercedes-Benz", "Chevrolet"] }).total,
  );
});

test("suggests completions with the totals that they find", () => {
  const suggested = (query: string) => suggest(index, { query }, now.getTime());
  expect(suggested("cam")).toEqual([
    { query: "Toyota Camry", total: 4 },
    { query: "Chevrolet Camaro", total: 1 },
  ]);
  expect(suggested("тойо")[0]).toEqual({ query: "Toyota", total: 13 });
  expect(suggested("ford f").map(({ query }) => query)).toContain("Ford Fusion");
  expect(suggested("camry 2021")).toEqual([{ query: "Toyota Camry 2021", total: 1 }]);
});

test("any text gives an answer, and each way out finds what it promises", () => {
  const word = fc.oneof(
    fc.string({ unit: "binary", maxLength: 12 }),
    fc.constantFrom("camry", "2021", "(", "[a-", "\\", "__proto__", "constructor", "ქ", "х", "5"),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      const query = words.join(" ");
      for (const { keep = "", total } of search(query).waysOut)
        expect(search(keep).total).toBe(total);
      for (const suggestion of suggest(index, { query }, now.getTime())) {
        expect(search(suggestion.query).total).toBe(suggestion.total);
      }
    }),
    { seed: 3, numRuns: 400 },
  );
});
