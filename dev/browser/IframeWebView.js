import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const IFRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** The part of react-native-webview that the map uses, for a page of the same origin. */
export function IframeWebView({ ref, source, style, onLoad, onMessage }) {
  const iframeRef = useRef(null);
  const onMessageRef = useRef(onMessage);

  useLayoutEffect(() => {
    onMessageRef.current = onMessage;
  });

  useImperativeHandle(ref, () => ({
    postMessage: (data) => iframeRef.current.contentWindow.postMessage(data, '*'),
  }));

  const handleLoad = () => {
    iframeRef.current.contentWindow.ReactNativeWebView = {
      postMessage: (data) => onMessageRef.current({ nativeEvent: { data } }),
    };
    onLoad?.();
  };

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={iframeRef}
        title="WebView"
        src={source.uri}
        onLoad={handleLoad}
        style={IFRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
