const en = {};

const ko: typeof en = {};

export const history = { en, ko };
