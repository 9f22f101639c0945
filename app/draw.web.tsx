import { maybeCompleteAuthSession } from "expo-web-browser";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import { App } from "./app";

// Google's sign-in window ends on this page, and hands its answer back.
maybeCompleteAuthSession();
const root = createRoot(document.getElementById("root") as HTMLElement);
// Left to wait its turn, the first screen would come after the browser has saved this script's compiled code.
flushSync(() => root.render(<App />));
