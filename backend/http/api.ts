import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Context, Hono } from 'hono';
import { MEGABYTE } from '@/constants/limits';
import { ENTRY_ROUTE, type Route, type RouteName, ROUTES } from '@/types/routes';
import { HANDLERS } from '../routes';
import { JsonText, type Visitor } from '../routes/handlers';
import { limitWatch } from '../routes/watch/rights';
import type { Services } from '../services';
import { Refused } from '../support/refusal';
import { hashOf } from '../support/secrets';
import { gainsFromGzip, gzippedAnswer, jsonAnswer, refusalAnswer } from './answers';
import { refusalFor } from './faults';
import { readJsonObject, tokenOf } from './request';

export type Env = { Bindings: HttpBindings };
type AnyHandler = (input: unknown, caller: Visitor, services: Services) => Promise<unknown>;

/** The append checks the session in its own SQL call. */
const CHECKS_ITS_SESSION = new Set<RouteName>(Object.values(ENTRY_ROUTE));

function maxBodyBytes(name: RouteName): number {
  if (name === 'publishKey') return 2 * MEGABYTE;
  return ROUTES[name].access === 'device' ? MEGABYTE / 2 : 8 * 1024;
}

async function identify(
  name: RouteName,
  { incoming, outgoing }: HttpBindings,
  { db, limits, sessions }: Services,
): Promise<Visitor> {
  const visitor = { incoming, outgoing, ip: limits.countVisit(incoming) };
  const { access } = ROUTES[name];
  if (access === 'public') return visitor;
  const token = tokenOf(incoming);
  const bearer = { token, tokenHash: hashOf(token), ...visitor };
  limits.countRequest('session', bearer.tokenHash);
  if (CHECKS_ITS_SESSION.has(name)) return bearer;
  const session = await sessions.authenticate(bearer.tokenHash, access === 'device');
  return { ...bearer, ...(await limitWatch(db, name, session)) };
}

async function readInput(name: RouteName, { req, env }: Context<Env>): Promise<unknown> {
  const { method, input }: Route = ROUTES[name];
  const hasJsonBody = (method === 'POST' || method === 'PUT') && name !== 'upload';
  const fields = hasJsonBody ? await readJsonObject(env.incoming, maxBodyBytes(name)) : req.query();
  const { data, error } = input.safeParse(Object.assign(fields, req.param()));
  const [issue] = error?.issues ?? [];
  if (issue) throw new Refused('invalid', { message: `${issue.path.join('.') || 'body'}: ${issue.message}` });
  return data;
}

/** Rate limits, the session, validation and refusals, once for every route. */
export function mountApi(app: Hono<Env>, services: Services): void {
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const handle = HANDLERS[name] as AnyHandler;
    app.on(ROUTES[name].method, ROUTES[name].path, async (context) => {
      try {
        const caller = await identify(name, context.env, services);
        const output = await handle(await readInput(name, context), caller, services);
        if (name === 'download') return RESPONSE_ALREADY_SENT;
        const json = output instanceof JsonText ? output.text : JSON.stringify(output);
        // Public routes answer with tokens, which a compressed length could give away.
        if (ROUTES[name].access !== 'public' && gainsFromGzip(json, caller.incoming))
          return await gzippedAnswer(json);
        return jsonAnswer(json, name === 'requestLink' ? 202 : 200);
      } catch (error) {
        return refusalAnswer(refusalFor(error, name, services.log));
      }
    });
  }
}
