import { create } from 'zustand';

interface ConnectivityState {
  /** The latest report, from NetInfo or from a request. It never blocks a request. */
  isConnected: boolean;
  slowRequestCount: number;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  slowRequestCount: 0,
}));

export function setConnected(isConnected: boolean): void {
  useConnectivityStore.setState({ isConnected });
}

function addToSlowRequestCount(amount: number): void {
  useConnectivityStore.setState((state) => ({ slowRequestCount: state.slowRequestCount + amount }));
}

/** Returns the function to call when the request ends. */
export function trackSlowRequest(): () => void {
  addToSlowRequestCount(1);
  return () => addToSlowRequestCount(-1);
}
