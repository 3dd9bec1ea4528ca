export default {
  errors: {
    BALANCE_TOO_LOW: "The deposit holds {{balance, usd}}, and this needs {{needed, usd}}.",
    BALANCE_TOO_HIGH: "A deposit cannot hold more than {{limit, usd}}.",
  },
};
