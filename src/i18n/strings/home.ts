const en = {};

const ko: typeof en = {};

export const home = { en, ko };
