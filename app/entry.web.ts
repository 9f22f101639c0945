import "@/global.css";
import { installForOffline } from "@/lib/device/installing.web";
import { startUp } from "./start-up";

// The screens are most of the download, so the device is read and the server asked while they are on their way.
void startUp();
void import("./draw.web");
installForOffline();
