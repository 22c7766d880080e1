import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

// Ids that start with their time are stored side by side, which spares the server disk writes.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
