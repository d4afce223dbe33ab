import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton.js';
import { COLORS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { IconButton } from './IconButton.js';
import { InSheetHost } from './SheetHost.js';

/** A dialog over the app. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  useBackButton(true, onClose);
  // A sheet makes way only for a keyboard that opens after it. An open one would hide its buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <InSheetHost>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
          aria-hidden
          focusable={false}
        />
        <SafeAreaView style={styles.centre}>
          <Card style={styles.sheet} role="dialog" aria-modal onAccessibilityEscape={onClose}>
            <View style={styles.head}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          </Card>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </InSheetHost>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.l,
    pointerEvents: 'box-none',
  },
  sheet: { width: '100%', maxWidth: SIZES.sheetWidth, flexShrink: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.s, paddingLeft: SPACE.l },
  title: { flex: 1 },
  content: { padding: SPACE.l, paddingTop: 0, gap: SPACE.l },
});
