export { ScheduleScreen } from "./my-shows";
