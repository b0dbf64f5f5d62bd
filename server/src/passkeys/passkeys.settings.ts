export const passkeysSettings = {};
