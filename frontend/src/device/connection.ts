import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

export const isConnected = async () => (await getNetworkStateAsync()).isConnected === true

export function onReconnect(listener: () => void) {
  const subscription = addNetworkStateListener((state) => state.isConnected && listener())
  return () => subscription.remove()
}
