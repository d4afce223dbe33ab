import { Drawer } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DrawerMenu } from '../../src/components/shell/DrawerMenu.js';
import { useLayout } from '../../src/hooks/useLayout.js';
import { COLORS, SIZES } from '../../src/theme/index.js';

const renderMenu = ({ navigation }) => <DrawerMenu navigation={navigation} />;

export default function DrawerLayout() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { isDrawerOpen, textScale } = useLayout();
  const options = {
    headerShown: false,
    drawerType: isDrawerOpen ? 'permanent' : 'front',
    drawerStyle: {
      width: Math.min(SIZES.drawerWidth * textScale, width - SIZES.touch),
      backgroundColor: COLORS.surface,
      borderRightColor: COLORS.border,
    },
    overlayColor: COLORS.scrim,
    overlayAccessibilityLabel: t('common.close'),
    // A swipe from the edge means Back on an iPad.
    swipeEnabled: false,
  };
  return <Drawer drawerContent={renderMenu} screenOptions={options} />;
}
