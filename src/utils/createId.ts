/** Returns a version 4 UUID. Ids are not secrets, and Hermes has no `crypto`. */
export function createId(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digits = placeholder === 'x' ? '0123456789abcdef' : '89ab';
    return digits[Math.floor(Math.random() * digits.length)];
  });
}
