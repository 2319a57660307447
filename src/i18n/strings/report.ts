const en = {};

const ko: typeof en = {};

export const report = { en, ko };
