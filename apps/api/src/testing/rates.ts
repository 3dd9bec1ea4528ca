export { publishSampleRates } from "../demo/rates";
