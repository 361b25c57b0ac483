// Preloaded with `node --require` in tests and CI. Expo's CLI looks up the LAN address by connecting
// a UDP socket to a public address, even with --localhost or EXPO_OFFLINE, and has no option to skip it.
const lanNetwork = require('lan-network');

const LOOPBACK_GATEWAY = { iname: 'lo', address: '127.0.0.1', gateway: null, internal: true };

lanNetwork.lanNetworkSync = () => LOOPBACK_GATEWAY;
lanNetwork.lanNetwork = async () => LOOPBACK_GATEWAY;
