import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../contexts/auth.js';
import { useServices } from '../contexts/services.js';
import { colors, radii } from '../styles/index.js';

/** An uploaded photo. `url` is its path on the server, which requires the session token. */
export function Photo({ url, isThumbnail, label = '', style, ...props }) {
  const { apiUrl } = useServices();
  const token = useAccount().session?.token;
  const uri = `${apiUrl}${url}${isThumbnail ? '?size=thumbnail' : ''}`;
  // In a browser, expo-image downloads the photo again whenever `source` is a new object.
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  return (
    <Image source={source} accessibilityLabel={label} style={[styles.photo, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.control, backgroundColor: colors.fill },
});
