declare module 'libheif-js/libheif-wasm/libheif-bundle.mjs' {
  type Rgba = { width: number; height: number; data: Uint8ClampedArray };

  interface HeifImage {
    get_width(): number;
    get_height(): number;
    is_primary(): boolean;
    /** Fills `target` with the upright picture. */
    display(target: Rgba, done: (filled: Rgba | null) => void): void;
  }

  export default function load(): Promise<{
    HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
  }>;
}
