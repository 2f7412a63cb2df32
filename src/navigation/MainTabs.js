import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, Text} from '../components';
import {createStyles} from '../theme';
import {tabRoutes} from './routes';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

function getTabColor(isFocused) {
  return isFocused ? 'accent' : 'textTertiary';
}

function buildTabOptions({name, tabIcon}, label) {
  return {
    title: label,
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({focused}) => (
      <Icon name={tabIcon} size={22} color={getTabColor(focused)} />
    ),
    tabBarLabel: ({focused}) => (
      <Text
        variant="tabLabel"
        color={getTabColor(focused)}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    ),
  };
}

export function MainTabs() {
  const {t} = useTranslation('navigation');
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      {tabRoutes.map(route => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          options={buildTabOptions(route, t(`tabs.${route.name}`))}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStyles(({colors}) => ({
  tabBar: {backgroundColor: colors.surface, borderTopColor: colors.border},
}));
