export default {
  errors: {
    LOT_NOT_FOUND: "There is no such lot.",
  },
};
