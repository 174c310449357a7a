import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

const IFRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** Embeds a display-only page. react-native-webview has no browser implementation. */
export function WebPage({ url, label, style }) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      {Platform.OS === 'web' ? (
        <iframe inert src={url} title={label} style={IFRAME_STYLE} />
      ) : (
        <WebView source={{ uri: url }} scrollEnabled={false} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
