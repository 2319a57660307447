export interface RandomSource {
  createUuid(): string;
  /** A 32-bit integer. */
  createSeed(): number;
}
