import { EventEmitter } from 'node:events';
import { createElement } from 'react';

// Stands in for `expo` and `expo-modules-core`. A library's own JavaScript then runs, over a stand-in for its
// Swift or Kotlin.

export const Platform = { OS: 'ios' as 'ios' | 'android' };
export const onAndroid = () => Platform.OS === 'android';

const modules: Record<string, any> = {};
export const requireNativeModule = (name: string) => (modules[name] ??= {});
export const requireOptionalNativeModule = requireNativeModule;
export const requireNativeViewManager = (name: string) =>
  function NativeView(props: object) {
    return createElement(requireNativeModule(name).View, props);
  };

export class CodedError extends Error {
  constructor(
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

const events = new EventEmitter();
export const emit = (name: string, event: object) => events.emit(name, event);
export class LegacyEventEmitter {
  addListener = (name: string, listener: (event: object) => void) => events.on(name, listener);
}

export const isRunningInExpoGo = () => false;
export const PermissionStatus = {};
export const createPermissionHook = () => undefined;

export const never = () => new Promise<never>(() => {});
