import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECTIONS } from '../../config/sections.js';
import { useLayout } from '../../hooks/useLayout.js';
import { COLORS, MAX_BAR_TEXT_SCALE, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { IconSquare } from '../common/IconSquare.js';

// With less room than this, the title needs the icon's place.
const ROOM_FOR_ICON = 360;

/**
 * The header and body of a screen beside the drawer. `section` gives its icon and accent.
 * A screen with a `title` of its own lies deeper in that section, and has a Back button.
 */
export function Screen({ section, title, actions, children }) {
  const { t } = useTranslation();
  const drawer = useNavigation('/(drawer)');
  const insets = useSafeAreaInsets();
  const { isDrawerOpen, room } = useLayout();
  const sides = { paddingLeft: isDrawerOpen ? 0 : insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, sides, { paddingTop: insets.top }]}>
        <View style={styles.bar}>
          {title ? (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={router.back} />
          ) : null}
          {title || isDrawerOpen ? null : (
            <IconButton icon="menu" label={t('common.menu')} onPress={drawer.openDrawer} />
          )}
          {room >= ROOM_FOR_ICON ? <IconSquare {...SECTIONS[section]} /> : null}
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            style={styles.title}
          >
            {title ?? t(`common.sections.${section}`)}
          </AppText>
          {actions}
        </View>
      </View>
      <View style={[styles.screen, sides]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  header: {
    backgroundColor: COLORS.surface,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  bar: {
    minHeight: SIZES.touch + 2 * SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  title: { flex: 1, marginLeft: SPACE.xs },
});
