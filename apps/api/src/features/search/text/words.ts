import type { Fuel, VehicleType } from "@car-auction/rules/vocabulary";

function table<Meaning extends string>(
  rows: Partial<Record<Meaning, string>>,
): Map<string, Meaning> {
  return new Map(
    (Object.entries(rows) as [Meaning, string][]).flatMap(([meaning, words]) =>
      words.split(" ").map((word) => [word, meaning] as const),
    ),
  );
}

/** Only what no spelling rule can reach. */
export const NICKNAMES = table({
  chevrolet: "chevy шеви",
  volkswagen: "vw фольц",
  mercedes: "merc mb мерс мерин მერსი",
  bmw: "beemer bimmer бумер бэха беха ბეემვე ბემვე",
  hyundai: "хёндэ хендэ хенде",
  cadillac: "caddy",
  corvette: "vette",
  subaru: "subie",
  lamborghini: "lambo",
  landcruiser: "крузак",
  gclass: "gwagon gwagen гелик გელიკი",
  series: "серия серии სერია",
});

export const FUEL_WORDS = table<Fuel>({
  hybrid: "hybrid гибрид ჰიბრიდი",
  electric: "electric электро электромобиль ელექტრო ელექტრომობილი",
  diesel: "diesel дизель დიზელი",
  petrol: "petrol gasoline бензин ბენზინი",
});

export const TYPE_WORDS = table<VehicleType>({
  sedan: "sedan седан სედანი",
  suv: "suv crossover внедорожник кроссовер კროსოვერი",
  pickup: "pickup пикап პიკაპი",
  van: "minivan минивэн минивен მინივენი",
  motorcycle: "motorcycle мотоцикл მოტოციკლი",
});

/** Words that people put around a year, a VIN or a lot number, or in place of `&`. */
export const FILLERS = new Set(
  "and lot stock vin year лот вин г год года ლოტი წ წელი წლის".split(" "),
);
