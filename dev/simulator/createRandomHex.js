export function createRandomHex(digitCount) {
  const createDigit = () => Math.floor(Math.random() * 16).toString(16);
  return Array.from({ length: digitCount }, createDigit).join('');
}
