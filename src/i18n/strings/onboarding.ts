const en = {};

const ko: typeof en = {};

export const onboarding = { en, ko };
