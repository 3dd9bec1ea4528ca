export default {
  errors: {
    LOT_NOT_FOUND: "There is no such lot.",
  },
  lot: "Lot",
  photoOf: "Photo {{number}} of {{total}}",
  previousPhoto: "Previous photo",
  nextPhoto: "Next photo",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  closesIn: "Bidding closes in {{left}}",
  closed: "Bidding closed",
  deliveredPrice: "Delivered price",
  historyReport: "History report",
  specs: "Details",
  location: "Location",
  saleTerms: "Sale terms",
  odometerReading: "Odometer status",
  guessed: "{{value}} (our guess)",
  doesItRun: "Does it run?",
  hardToExport: "These papers can delay or block export from the US. Ask us before you bid.",
  explain: {
    title: {
      clean: "No state has marked this car a total loss on its title. It may still be damaged.",
      salvage:
        "An insurer judged the repair too costly in the US. Most auction cars have this title, and it can be exported.",
      rebuilt:
        "It was a total loss once, then repaired and inspected. The quality of that repair is unknown.",
      non_repairable: "In the US this car may only be used for parts or scrap.",
      bill_of_sale:
        "There is no title, only proof of the sale. US customs normally asks for a title.",
      other: "We do not recognise these papers. Ask us before you bid.",
    },
    anyDamage:
      "The auction names only the most visible damage. There may be more, so study every photo.",
    damage: {
      front: "A front hit often sets off air bags and can reach the radiator and engine.",
      rear: "Look at the boot floor and the gaps around the lid for a bent body.",
      side: "Doors are simple to replace; a bent pillar or sill is not.",
      flood: "Water corrodes wiring and electronics, and faults can appear months later.",
      burn: "Heat weakens metal and ruins wiring. Such cars are often beyond repair.",
      mechanical: "The engine or gearbox may need replacing, however good the body looks.",
      hail: "Hail dents are usually only on the surface.",
      rollover: "A rollover can twist the whole body.",
      frame: "A bent frame is costly to straighten and affects safety.",
      undercarriage: "Damage underneath does not show in photos.",
      vin: "A missing or changed VIN can stop export and registration.",
    },
    run: {
      runs_and_drives:
        "On arrival at the yard it started and moved forward under its own power. That is no promise that it is roadworthy, or that it still does.",
      starts: "On arrival at the yard the engine started. The auction did not see it move.",
      unstated: "The auction does not say that it starts. Assume that it does not.",
    },
  },
};
