const en = {};

const ko: typeof en = {};

export const sound = { en, ko };
