import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// The default nanoid generator requires crypto.getRandomValues, which Hermes does not have.
export const createRandomId = customRandom(urlAlphabet, ID_LENGTH, getRandomBytes);
