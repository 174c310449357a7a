import NetInfo from '@react-native-community/netinfo';

export function createNetworkMonitor(apiUrl) {
  // The default check polls a Google host, which is unreachable from mainland China.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
