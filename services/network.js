import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default, NetInfo polls a Google address on iOS. The API's replies already show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
