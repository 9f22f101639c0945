// Everything that needs Reanimated, which is too large for the first download, loads through this one module.
export { SwipeRow } from "./diary/swipe-row";
export { TierBoard } from "./tiers/tier-board";
export { ZoomablePoster } from "./titles/zoomable-poster";
