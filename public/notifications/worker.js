// Opens the conversation of a notification that was tapped. The notification's tag is its id.

async function openConversation(id) {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  // The most recently used comes first.
  const app = windows.find(({ url }) => !new URL(url).pathname.startsWith('/watch'));
  if (!app) return self.clients.openWindow(`/chat/${encodeURIComponent(id)}`);
  app.postMessage({ openConversation: id });
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openConversation(event.notification.tag));
});
