// A browser has no keychain.
export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}
