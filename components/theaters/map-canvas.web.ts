export { DrawnMap as MapCanvas } from "./drawn-map";
