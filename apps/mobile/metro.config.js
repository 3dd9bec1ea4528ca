module.exports = require("@car-auction/ui/metro-config.js")(__dirname);
