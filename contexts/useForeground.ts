import { AppState } from 'react-native';
import { create } from 'zustand';

/** Whether the app, or its tab, can be seen. */
export const useForeground = create<boolean>(() => AppState.currentState === 'active');

AppState.addEventListener('change', (state) => useForeground.setState(state === 'active', true));
