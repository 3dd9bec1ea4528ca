module.exports = require("@car-auction/ui/metro-config.js")(__dirname, [
  // An area's contract re-exports its staff half, which only the back office calls.
  { from: /\/packages\/contract\/src\//, name: /-staff$/ },
]);
