const en = {};

const ko: typeof en = {};

export const settings = { en, ko };
