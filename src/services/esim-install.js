import { Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;

function getSetupHost() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_10_API_LEVEL) {
    return 'esimsetup.android.com';
  }
  if (Platform.OS === 'ios') {
    const [major, minor = 0] = Platform.Version.split('.').map(Number);
    if (major > 17 || (major === 17 && minor >= 4)) return 'esimsetup.apple.com';
  }
  return null;
}

/** Returns the link that the operating system handles to install an eSIM, if it has one. */
export function getEsimInstallUrl(activationCode) {
  const host = getSetupHost();
  if (!host) return null;
  return `https://${host}/esim_qrcode_provisioning?carddata=${encodeURIComponent(activationCode)}`;
}
