export function useInboxNotifications(): void {}
