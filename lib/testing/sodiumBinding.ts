import sodium from 'libsodium-wrappers';

// The globals that react-native-libsodium's C++ installs, for the calls in `Sodium`. Its own JavaScript runs on top.

/** Reads past the end of a key or a signature. The C++ does not check those, so a phone could crash. */
export const overreads: string[] = [];

function bytes(value: unknown) {
  if (!(value instanceof ArrayBuffer)) throw new Error('It must be an ArrayBuffer');
  return new Uint8Array(value);
}

function unchecked(name: string, value: unknown, length: number) {
  if (bytes(value).length < length) overreads.push(name);
  return bytes(value);
}

const data = (value: unknown) => (typeof value === 'string' ? value : bytes(value));
const buffer = (result: Uint8Array) => result.slice().buffer;
const pair = ({ publicKey, privateKey }) => ({ publicKey: buffer(publicKey), secretKey: buffer(privateKey) });

await sodium.ready;

Object.assign(globalThis, {
  jsi_randombytes_buf: (length) => buffer(sodium.randombytes_buf(length)),
  jsi_to_base64: (value, variant) => sodium.to_base64(data(value), variant),
  jsi_from_base64_to_arraybuffer: (text, variant) => buffer(sodium.from_base64(text, variant)),
  jsi_crypto_generichash: (length, value, key) =>
    buffer(sodium.crypto_generichash(length, data(value), bytes(key))),
  jsi_crypto_box_seed_keypair: (seed) => pair(sodium.crypto_box_seed_keypair(unchecked('seed', seed, 32))),
  jsi_crypto_sign_seed_keypair: (seed) => pair(sodium.crypto_sign_seed_keypair(unchecked('seed', seed, 32))),
  jsi_crypto_box_seal: (value, key) => buffer(sodium.crypto_box_seal(data(value), bytes(key))),
  jsi_crypto_box_seal_open: (box, publicKey, privateKey) =>
    buffer(sodium.crypto_box_seal_open(bytes(box), bytes(publicKey), bytes(privateKey))),
  jsi_crypto_sign_detached: (value, key) =>
    buffer(sodium.crypto_sign_detached(data(value), unchecked('private key', key, 64))),
  jsi_crypto_sign_verify_detached: (signature, value, key) =>
    sodium.crypto_sign_verify_detached(
      unchecked('signature', signature, 64),
      data(value),
      unchecked('public key', key, 32),
    ),
  jsi_crypto_aead_xchacha20poly1305_ietf_encrypt: (value, bound, nonce, key) =>
    buffer(
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(data(value), bound, null, bytes(nonce), bytes(key)),
    ),
  jsi_crypto_aead_xchacha20poly1305_ietf_decrypt: (value, bound, nonce, key) =>
    buffer(
      sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(null, bytes(value), bound, bytes(nonce), bytes(key)),
    ),
});

export const NativeModules = { Libsodium: { install: () => true } };
