const en = {};

const ko: typeof en = {};

export const notice = { en, ko };
