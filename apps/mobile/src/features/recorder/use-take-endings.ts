export function useTakeEndings(): void {}
