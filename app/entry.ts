import "@/lib/i18n/intl-polyfills";
import "@/global.css";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { installForOffline } from "@/lib/device/installing";
import { collectWhileClosed } from "@/services/background";
import { App } from "./app";

// In a browser, Google's sign-in window ends on this page, and hands its answer back.
maybeCompleteAuthSession();
registerRootComponent(App);
installForOffline();
collectWhileClosed();
