module.exports = require("@car-auction/ui/babel-config.js");
