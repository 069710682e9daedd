import { AppState } from 'react-native';

/** iOS reports `inactive` at launch and under a system prompt, while the app is still visible. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}
