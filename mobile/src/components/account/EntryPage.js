import { Image, KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../../../assets/icon.png';
import { useLayout } from '../../hooks/useLayout.js';
import { COLORS, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';

const COLUMN_WIDTH = 520;

/** The logo above one white card: the frame of each screen that stands before the papers. */
export function EntryPage({ title, subtitle, footnote, children }) {
  const maxWidth = COLUMN_WIDTH * useLayout().textScale;

  // On iOS only the scroll view's own adjustment also brings the focused field above the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.page}
    >
      <SafeAreaView style={styles.page}>
        <ScrollView
          contentContainerStyle={[styles.column, { maxWidth }]}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          <View style={styles.head}>
            <Image source={logo} style={styles.logo} aria-hidden />
            <AppText
              variant="figure"
              role="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.centred}
            >
              {title}
            </AppText>
            <AppText variant="detail" style={styles.centred}>
              {subtitle}
            </AppText>
          </View>
          <Card style={styles.card}>{children}</Card>
          {footnote ? (
            <AppText variant="detail" style={styles.centred}>
              {footnote}
            </AppText>
          ) : null}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  column: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACE.l,
    gap: SPACE.xl,
  },
  head: { alignItems: 'center', gap: SPACE.s },
  logo: { width: 80, height: 80, borderRadius: 20, marginBottom: SPACE.xs },
  centred: { textAlign: 'center', flexShrink: 0 },
  card: { padding: SPACE.xl, gap: SPACE.l },
});
