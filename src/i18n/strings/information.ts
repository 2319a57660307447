const en = {};

const ko: typeof en = {};

export const information = { en, ko };
