import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers offer randomUUID only over HTTPS, and an office may start on a plain LAN address.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
