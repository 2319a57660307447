export const VOICE_CHOICES = ['builtIn', 'phoneKorean', 'phoneEnglish'] as const;
export type VoiceChoice = (typeof VOICE_CHOICES)[number];

export const BACKGROUND_SOUNDS = ['wind', 'rain', 'waves'] as const;
export type BackgroundSound = (typeof BACKGROUND_SOUNDS)[number];
