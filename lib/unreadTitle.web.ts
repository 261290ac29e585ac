export function showUnreadInTitle(count: number, appName: string): void {
  document.title = count > 0 ? `(${count}) ${appName}` : appName;
}
