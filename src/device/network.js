import NetInfo from '@react-native-community/netinfo'

export function createNetwork(apiUrl) {
  // Left alone, NetInfo and Android both judge the connection by whether Google answers.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200
  })

  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ type, isInternetReachable }) =>
        listener(type === 'unknown' || isInternetReachable !== false)
      )
  }
}
