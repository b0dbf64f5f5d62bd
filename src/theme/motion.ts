export const durationsMs = { fast: 150, medium: 220, slow: 300 };
