import "@/lib/i18n/intl-polyfills";
import "@/global.css";
import { registerRootComponent } from "expo";
import { collectWhileClosed } from "@/services/background";
import { App } from "./app";

registerRootComponent(App);
collectWhileClosed();
