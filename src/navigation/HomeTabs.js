import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// A screen's module is evaluated when the screen is first shown, not at launch.
const TABS = [
  {
    name: 'Analyse',
    labelKey: 'tabs.analyse',
    icon: 'analyse',
    getComponent: () => require('../features/analysis/AnalyseScreen').AnalyseScreen,
  },
  {
    name: 'Rewrite',
    labelKey: 'tabs.rewrite',
    icon: 'edit',
    getComponent: () => require('../features/rewrite/RewriteScreen').RewriteScreen,
  },
  {
    name: 'Tests',
    labelKey: 'tabs.tests',
    icon: 'tests',
    getComponent: () => require('../features/assessments/TestsScreen').TestsScreen,
  },
  {
    name: 'Tools',
    labelKey: 'tabs.tools',
    icon: 'leaf',
    getComponent: () => require('../features/tools/ToolsScreen').ToolsScreen,
  },
  {
    name: 'Family',
    labelKey: 'tabs.family',
    icon: 'family',
    getComponent: () => require('../features/family/FamilyScreen').FamilyScreen,
  },
  {
    name: 'Settings',
    labelKey: 'tabs.settings',
    icon: 'settings',
    getComponent: () => require('../features/settings/SettingsScreen').SettingsScreen,
  },
];

const renderTabBar = ({ state, navigation }) => <TabBar tabs={TABS} state={state} navigation={navigation} />;

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
