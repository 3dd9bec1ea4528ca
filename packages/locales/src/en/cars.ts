export default {
  subtitle: "From the auction to your door",
  emptyTitle: "No cars yet",
  emptyBody: "When you win a lot, the car appears here with its photos, documents and location.",
  findCar: "Find a car",
  car: "Car",
  location: "Current location",
  since: "Since {{at, date}}",
  timeline: "Timeline",
  photos: "Photos",
  documents: "Title and documents",
  noDocuments: "Documents appear here as we receive them.",
  listing: "As listed at the auction",
  wonOn: "Won on",
  price: "Winning price",
  cancelled: "This purchase was cancelled on {{at, date}}.",
  stage: {
    won: "Won",
    paid: "Paid",
    picked_up: "Picked up",
    at_us_port: "At the US port",
    on_vessel: "On the vessel",
    at_destination_port: "At the destination port",
    delivered: "Delivered",
  },
  titleStatus: {
    pending: "Waiting for the title",
    received: "Title received",
    sent: "Title sent",
  },
  group: {
    auction: "Auction",
    pickup: "Pickup",
    port: "Port",
    delivery: "Delivery",
  },
  photosAt: {
    auction: "Auction photos",
    pickup: "Pickup photos",
    port: "Port photos",
    delivery: "Delivery photos",
  },
  documentKind: {
    title: "Title",
    bill_of_sale: "Bill of sale",
    bill_of_lading: "Bill of lading",
    customs: "Customs declaration",
    other: "Other document",
  },
  errors: {
    CAR_NOT_FOUND: "This car is not among your cars.",
    CAR_CANCELLED: "The purchase of the {{car}} was cancelled.",
  },
  notices: {
    carStage: {
      picked_up: {
        title: "Your car was picked up",
        body: "{{car}}: {{place}}",
      },
      at_us_port: {
        title: "Your car is at the US port",
        body: "{{car}}: {{place}}",
      },
      on_vessel: {
        title: "Your car is on the vessel",
        body: "{{car}}: {{place}}",
      },
      at_destination_port: {
        title: "Your car reached the destination port",
        body: "{{car}}: {{place}}",
      },
      delivered: {
        title: "Your car was delivered",
        body: "{{car}}: {{place}}",
      },
    },
    carTitle: {
      received: {
        title: "Title received",
        body: "We have the title of your {{car}}.",
      },
      sent: {
        title: "Title sent",
        body: "The title of your {{car}} is on its way.",
      },
    },
    carPhotos: {
      title: "New photos",
      body: "We added photos of your {{car}}.",
    },
    carDocument: {
      title: "New document",
      body: "{{car}}: {{name}}",
    },
  },
};
