import { AppState } from 'react-native';
import { createStore } from 'zustand';

export const foreground = createStore(() => AppState.currentState === 'active');

// iOS is "inactive" behind a permission question or Control Center, which is not leaving the app.
AppState.addEventListener('change', state => {
  if (state !== 'inactive') foreground.setState(state === 'active');
});
