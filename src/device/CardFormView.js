import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '../styles/colors';

/**
 * The gateway's card form. No script is injected and no message is read, so card numbers never
 * reach the app's code.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.formUrl
 * @param {string} props.returnUrl
 * @param {() => void} props.onLoad
 * @param {() => void} props.onReturn The form has navigated to `returnUrl`
 * @param {() => void} props.onError
 */
export function CardFormView({ label, formUrl, returnUrl, onLoad, onReturn, onError }) {
  /** Returns whether the WebView should load `url`. */
  function handleNavigation({ url }) {
    const hasReturned = url.startsWith(returnUrl);
    if (hasReturned) onReturn();
    return !hasReturned;
  }

  // A 4xx page is the gateway's own explanation, such as a rejected card number.
  function handleHttpError({ nativeEvent }) {
    if (nativeEvent.statusCode >= 500) onError();
  }

  return (
    <WebView
      aria-label={label}
      source={{ uri: formUrl }}
      incognito
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not ask before a POST navigation, which is how 3-D Secure can end.
      onNavigationStateChange={handleNavigation}
      onLoad={onLoad}
      onError={onError}
      onHttpError={handleHttpError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: colors.background },
});
