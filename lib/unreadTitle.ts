/** A phone's app has no title to show it in. */
export function showUnreadInTitle(_count: number, _appName: string): void {}
