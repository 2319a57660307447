const en = {};

const ko: typeof en = {};

export const walk = { en, ko };
