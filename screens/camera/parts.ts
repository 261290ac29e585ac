export { CameraScreen } from './capture/CameraScreen';
export { EditorScreen } from './editor/EditorScreen';
export { HideFaces } from './share/HideFaces';
export { VaultScreen } from './vault/VaultScreen';
