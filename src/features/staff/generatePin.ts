import {getRandomValues} from 'expo-crypto';

const SUGGESTED_PIN_LENGTH = 6;

export function generatePin(): string {
  const randomValues = getRandomValues(new Uint32Array(SUGGESTED_PIN_LENGTH));
  return randomValues.map(value => value % 10).join('');
}
