import type { BrowserContext } from '@playwright/test';

const REPORT = 'Content security policy violated';

/** Collects page errors, violations of the content security policy, and requests to any other host. */
export async function watch(context: BrowserContext, serverUrl: string, faults: string[]) {
  const { host } = new URL(serverUrl);
  const checkHost = (address: string) => {
    if (/^(http|ws)/.test(address) && new URL(address).host !== host) faults.push(`Request to ${address}`);
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack ?? error.error()}`));
  context.on('console', (message) => message.text().startsWith(REPORT) && faults.push(message.text()));
  await context.addInitScript((report) => {
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
      console.error(`${report}: ${violatedDirective}, by ${blockedURI} in ${sourceFile}`),
    );
  }, REPORT);
}
