// Opens the conversation of a notification that was tapped. The notification's tag is its id.

async function openConversation(id) {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const tabs = windows.filter(({ url }) => !new URL(url).pathname.startsWith('/watch'));
  if (tabs.length === 0) return self.clients.openWindow(`/chat/${encodeURIComponent(id)}`);
  // Only one tab runs the app, and it is most likely the one that was used last, which comes first.
  for (const tab of tabs) tab.postMessage({ openConversation: id });
  return tabs[0].focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openConversation(event.notification.tag));
});
