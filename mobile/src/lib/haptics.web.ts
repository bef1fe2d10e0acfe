// A browser's vibration is a buzz, not a tap.
const still = (): void => undefined;

export const haptics = { tap: still, success: still, failure: still };
