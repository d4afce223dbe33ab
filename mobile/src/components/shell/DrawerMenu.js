import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../config/routes.js';
import { SECTIONS } from '../../config/sections.js';
import { useCurrentSection } from '../../hooks/useCurrentSection.js';
import { useLayout } from '../../hooks/useLayout.js';
import { ACCENTS, COLORS, MAX_BAR_TEXT_SCALE, RADIUS, SIZES, SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { TextIcon } from '../common/TextIcon.js';

function MenuEntry({ section, isCurrent, onPress }) {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const { icon, accent } = SECTIONS[section];
  const { strong, wash, ink } = ACCENTS[accent];
  return (
    <Pressable
      role="link"
      aria-selected={isCurrent}
      onPress={onPress}
      style={({ pressed }) => [
        styles.entry,
        isCurrent && { backgroundColor: wash },
        pressed && styles.pressed,
      ]}
    >
      <TextIcon name={isCurrent ? icon : `${icon}-outline`} color={strong} />
      <AppText
        variant={isCurrent ? 'strong' : 'body'}
        color={isCurrent ? ink : COLORS.text}
        maxFontSizeMultiplier={isCramped ? MAX_BAR_TEXT_SCALE : undefined}
      >
        {t(`common.sections.${section}`)}
      </AppText>
    </Pressable>
  );
}

export function DrawerMenu({ navigation }) {
  const { t } = useTranslation();
  const memberName = useSelector((state) => state.account.memberName);
  const current = useCurrentSection();

  // Every section lies directly on Home, so Back always leads there.
  function open(section) {
    navigation.closeDrawer();
    router.dismissTo(ROUTES.home());
    if (section !== 'home') router.push(ROUTES[section]());
  }

  return (
    <SafeAreaView edges={['top', 'left']} style={styles.menu}>
      <ScrollView contentContainerStyle={styles.entries}>
        <View style={styles.head}>
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="detail">{memberName}</AppText>
        </View>
        {Object.keys(SECTIONS).map((section) => (
          <MenuEntry
            key={section}
            section={section}
            isCurrent={section === current}
            onPress={() => open(section)}
          />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  entries: { padding: SPACE.m, gap: SPACE.xs },
  head: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
  entry: {
    minHeight: SIZES.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
  pressed: { backgroundColor: COLORS.pressed },
});
