import { createContext, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Layout.js';
import { TopBar } from './TopBar.js';
import { colors, sizes, spacing } from '../styles/index.js';

const ScrollToElementContext = createContext(null);

export function useScrollToElement() {
  return useContext(ScrollToElementContext);
}

function Frame({ isRoot, onBack, backgroundColor = colors.canvas, children }) {
  return (
    <View role="main" style={[styles.fill, { backgroundColor }]}>
      <TopBar isRoot={isRoot} onBack={onBack} />
      {children}
    </View>
  );
}

function Footer(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + spacing.md }]} {...props} />
  );
}

/** A scrolling screen. It owns the safe area, and keeps `footer` and the focused field visible. */
export function Screen({ header, footer, children, ...frameProps }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToElement(element) {
    element.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current.scrollTo({ y: top - sizes.touchTarget }),
    );
  }

  return (
    <Frame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        tabIndex={0}
        bottomOffset={footerHeight + sizes.touchTarget}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      >
        <View ref={contentRef} collapsable={false}>
          {header}
          <Column style={[styles.content, !footer && { marginBottom: bottom }]}>
            <ScrollToElementContext.Provider value={scrollToElement}>
              {children}
            </ScrollToElementContext.Provider>
          </Column>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </Frame>
  );
}

/** A screen whose content scrolls by itself or not at all, such as a list or the camera. */
export function FixedScreen({ footer, children, ...frameProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Frame {...frameProps}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
