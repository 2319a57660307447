const UINT16_VALUE_FLAG = 0b001;
const CONTACT_DETECTED_FLAG = 0b010;
const CONTACT_SUPPORTED_FLAG = 0b100;

/**
 * Reads the bpm of a Heart Rate Measurement (0x2A37): a flags byte, then an 8-bit or a little-endian
 * 16-bit value. Returns `null` for a truncated packet, lost skin contact or 0 bpm.
 */
export function parseHeartRateMeasurement(packet: readonly number[]): number | null {
  const [flags, lowByte, thirdByte] = packet;
  if (flags === undefined || lowByte === undefined) return null;
  if (flags & CONTACT_SUPPORTED_FLAG && !(flags & CONTACT_DETECTED_FLAG)) return null;

  const highByte = flags & UINT16_VALUE_FLAG ? thirdByte : 0;
  if (highByte === undefined) return null;

  const bpm = highByte * 256 + lowByte;
  return bpm > 0 ? bpm : null;
}
