import type { ViewerInput } from './viewerInput';

/** How many pixels of scrolling double the size. A trackpad's pinch arrives as small steps with Ctrl. */
const DOUBLING = { wheel: 300, pinch: 70 };

export function watchViewerInput(stage: HTMLElement, { onKey, onWheel }: ViewerInput): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  stage.style.touchAction = 'none';

  document.addEventListener(
    'keydown',
    (event) => {
      if (!event.ctrlKey && !event.metaKey && !event.altKey && onKey(event.key)) event.preventDefault();
    },
    { signal },
  );
  stage.addEventListener('dragstart', (event) => event.preventDefault(), { signal });
  stage.addEventListener(
    'wheel',
    (event) => {
      event.preventDefault();
      const { left, top } = stage.getBoundingClientRect();
      const factor = 2 ** (-event.deltaY / DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']);
      onWheel(factor, { x: event.clientX - left, y: event.clientY - top });
    },
    { signal, passive: false },
  );
  return () => watching.abort();
}
