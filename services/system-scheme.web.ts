export function applySystemScheme(choice: 'light' | 'dark' | 'system'): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
