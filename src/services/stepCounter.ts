export interface StepInterval {
  /** Steps from the start of the interval until this call; `null` when unknown. Never rejects. */
  readStepCount(): Promise<number | null>;
}

export interface StepCounter {
  /** Call after `BackgroundRuntime.start`. Never prompts for permission, and holds no resource. */
  startInterval(): StepInterval;
}
