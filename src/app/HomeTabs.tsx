import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { UnderTabBar } from '../components/tab-bar-geometry';
import { AssistantScreen } from '../features/assistant/screens/AssistantScreen';
import { CareTeamScreen } from '../features/sharing/screens/CareTeamScreen';
import { ChartsScreen } from '../features/charts/screens/ChartsScreen';
import { MedicinesScreen } from '../features/medicines/screens/MedicinesScreen';
import { SentNotesScreen } from '../features/notes/screens/SentNotesScreen';
import { RosterScreen } from '../features/roster/screens/RosterScreen';
import { PreferencesScreen } from '../features/settings/screens/PreferencesScreen';
import { TodayScreen } from '../features/today/screens/TodayScreen';
import { FloatingTabBar } from '../navigation/FloatingTabBar';
import type { TabRoutes } from '../navigation/tab-routes';
import { useUser } from '../services/session/use-session';

const PATIENT_TABS = [
  { name: 'Today', icon: Sun, screen: TodayScreen },
  { name: 'Medicines', icon: Pill, screen: MedicinesScreen },
  { name: 'Charts', icon: ChartLine, screen: ChartsScreen },
  { name: 'CareTeam', icon: Users, screen: CareTeamScreen },
  { name: 'Assistant', icon: MessageCircle, screen: AssistantScreen },
] as const;

const CARE_TABS = [
  { name: 'Roster', icon: Users, screen: RosterScreen },
  { name: 'SentNotes', icon: NotebookPen, screen: SentNotesScreen },
  { name: 'CareSettings', icon: Settings, screen: PreferencesScreen },
] as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs() {
  const { t } = useTranslation();
  const tabs = useUser().role === 'patient' ? PATIENT_TABS : CARE_TABS;
  const looks = tabs.map(({ name, icon }) => ({ icon, label: t(`tabs.${name}`) }));
  return (
    <UnderTabBar value>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={bar => <FloatingTabBar {...bar} tabs={looks} />}
      >
        {tabs.map(({ name, screen }) => (
          <Tabs.Screen key={name} name={name} component={screen} />
        ))}
      </Tabs.Navigator>
    </UnderTabBar>
  );
}
