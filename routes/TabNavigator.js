import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ActivityScreen, BadgesScreen, DumpListScreen, MapScreen, SettingsScreen} from '../screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="DumpList" component={DumpListScreen} />
        <Tab.Screen name="Activity" component={ActivityScreen} />
        <Tab.Screen name="Badges" component={BadgesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
);

export default TabNavigator;
