// Sizes are in dp. The map hit-tests an image's bounds, so its margin is part of the touch target.
export const PIN_LAYOUT = { width: 48, height: 48, anchor: { x: 0.5, y: 43 / 48 } };
export const SELECTED_PIN_LAYOUT = { width: 52, height: 64, anchor: { x: 0.5, y: 58 / 64 } };
// A cluster stands on its point as a pin does. Centered, it would cover the pins just south of it.
export const CLUSTER_LAYOUT = PIN_LAYOUT;
export const USER_DOT_LAYOUT = { width: 32, height: 32, anchor: { x: 0.5, y: 0.5 } };

// A cluster shows the largest of these that its count reaches: "7", or "20+" for 35.
export const CLUSTER_THRESHOLDS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50];
