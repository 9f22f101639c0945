import type { ComponentType } from "react";

/** One banner slot. The app decides where and to whom it shows. */
export interface Ads {
  Banner: ComponentType;
}
