import { findFaces } from '../../faces.web';
import { images } from '../../images.web';

const engine = { images, findFaces };

declare global {
  interface Window {
    engine: typeof engine;
  }
}

window.engine = engine;
