import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChartLine, Newspaper, Target, User, Users } from '../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { useTheme } from '../theme';
import { ClubScreen } from './club/ClubScreen';
import { FeedScreen } from './feed/FeedScreen';
import { ProfileScreen } from './profile/ProfileScreen';
import { StatsScreen } from './stats/StatsScreen';
import { TrainScreen } from './train/TrainScreen';

const TAB_ICONS = {
  Feed: Newspaper,
  Train: Target,
  Stats: ChartLine,
  Club: Users,
  Profile: User,
};

interface TabProps {
  name: keyof typeof TAB_ICONS;
  focused: boolean;
}

function TabIcon({ name, focused }: TabProps): ReactElement {
  const { colors } = useTheme();
  const Icon = TAB_ICONS[name];
  return <Icon size={22} color={focused ? colors.link : colors.muted} />;
}

function TabLabel({ name, focused }: TabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      tone={focused ? 'link' : 'muted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.label}
    >
      {t(`common.tabs.${name}`)}
    </AppText>
  );
}

export const HomeTabs = createBottomTabNavigator({
  initialRouteName: 'Train',
  backBehavior: 'initialRoute',
  screenLayout: ({ children }) => (
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  ),
  screenOptions: ({ route }) => {
    const name = route.name as TabProps['name'];
    return {
      headerShown: false,
      tabBarLabelPosition: 'below-icon',
      tabBarIcon: ({ focused }) => <TabIcon name={name} focused={focused} />,
      tabBarLabel: ({ focused }) => <TabLabel name={name} focused={focused} />,
    };
  },
  screens: {
    Feed: FeedScreen,
    Train: TrainScreen,
    Stats: StatsScreen,
    Club: ClubScreen,
    Profile: ProfileScreen,
  },
});

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, marginTop: -2, flexShrink: 0 },
});
