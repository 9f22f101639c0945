export { searchTitles } from "../titles/service";
