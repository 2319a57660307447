const en = {};

const ko: typeof en = {};

export const watch = { en, ko };
