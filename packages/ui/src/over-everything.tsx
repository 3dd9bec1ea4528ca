export { Fragment as OverEverything } from "react";
