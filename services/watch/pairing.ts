import { createStore } from 'zustand/vanilla';
import { LIFETIMES } from '@/constants/limits';
import type { Account } from '@/types/account';
import type { Cipher } from '@/utils/cipher';
import { coalesce } from '@/utils/coalesce';
import { watchCode } from '@/utils/watchCode';
import type { Credentials, SavedSession, WatchOffer } from '../account/credentials';
import { Api } from '../network/api';
import { isRefused } from '../network/errors';
import type { Transport } from '../network/transport';
import { watchKeys } from './identity';

type Parts = {
  transport: Transport;
  cipher: Cipher;
  credentials: Credentials;
  label: string;
  open(session: SavedSession, account: Account): Promise<unknown>;
};

/** The watch's side of pairing. Its offer is stored, since a watch sleeps while its owner types the code. */
export class Pairing {
  /** The code to show, from the first poll until a phone has approved it. */
  readonly code = createStore<string | null>(() => null);
  /** Signs the watch in if a phone has approved it, and otherwise keeps the code valid. */
  readonly poll = coalesce(async () => this.code.setState(await this.step(), true));

  constructor(private readonly parts: Parts) {}

  private async step(): Promise<string | null> {
    const { transport, cipher, credentials } = this.parts;
    if (await credentials.session.get()) return null;
    let offer = await credentials.watchOffer.get();
    try {
      if (offer) return await this.adopt(offer, await new Api(transport, offer).call('account', {}));
    } catch (error) {
      if (isRefused(error, 'revoked', 'removed')) offer = null;
      else if (!isRefused(error, 'signedOut')) throw error;
    }
    if (!offer || offer.expiresAt <= Date.now()) offer = await this.makeOffer();
    return watchCode(cipher, watchKeys(cipher, offer.seed));
  }

  private async makeOffer(): Promise<WatchOffer> {
    const { transport, cipher, credentials, label } = this.parts;
    const seed = cipher.randomText(32);
    const { token } = await new Api(transport).call('offerWatch', { ...watchKeys(cipher, seed), label });
    const offer = { seed, token, expiresAt: Date.now() + LIFETIMES.watchOffer };
    await credentials.watchOffer.set(offer);
    return offer;
  }

  private async adopt({ seed, token }: WatchOffer, account: Account): Promise<null> {
    const { credentials, open } = this.parts;
    const { userId } = account;
    await credentials
      .device(userId)
      .set({ ...(await credentials.createDevice(userId)), seed, isWatch: true });
    const session = { token, userId, hasDevice: true };
    await credentials.session.set(session);
    await credentials.watchOffer.set(null);
    await open(session, account);
    return null;
  }
}
