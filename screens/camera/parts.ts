export { CameraScreen } from './capture/CameraScreen';
export { EditorScreen } from './editor/EditorScreen';
export { HideFaces } from './share/HideFaces';
export { ZoomSurface } from './stage/ZoomSurface';
export { VaultScreen } from './vault/VaultScreen';
