const en = {};

const ko: typeof en = {};

export const common = { en, ko };
