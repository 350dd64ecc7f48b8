import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { navigationRoot } from '../navigation/navigation-ref';
import type { Ports } from '../platform/ports';

const SCHEME = 'daykeel://';

const PATHS = {
  screens: {
    Home: {
      screens: {
        Today: 'today',
        Medicines: 'medicines',
        CareTeam: 'care-team',
        Roster: 'patients',
      },
    },
    Connections: 'connections',
    LinkPatient: 'link/:code',
    LogReading: 'log/:type?',
    MedicineDetail: 'medicines/:medicineId',
    MissedItems: 'missed',
    NoteDetail: 'notes/:noteId',
    NotesInbox: 'notes',
    PatientDetail: 'patients/:patientId',
    Privacy: 'privacy',
    ReminderCheck: 'reminder-check',
  },
};

/**
 * Opens the `daykeel://` links that browsers and notifications send. A link that arrives before
 * the signed-in screens exist waits: call `openWaiting` whenever they appear.
 */
export function followLinks({ device, reminders }: Ports) {
  let waiting: string | null = null;

  function openWaiting() {
    if (waiting === null || !navigationRoot.isReady()) return;
    const reachable: string[] = navigationRoot.getRootState()?.routeNames ?? [];
    const state = getStateFromPath<ReactNavigation.RootParamList>(
      waiting.slice(SCHEME.length),
      PATHS,
    );
    const action =
      state && reachable.includes(state.routes[0]?.name ?? '') && getActionFromState(state, PATHS);
    if (action || reachable.includes('Home')) waiting = null;
    if (action) navigationRoot.dispatch(action);
  }

  function receive(link: string | null) {
    if (link?.startsWith(SCHEME)) waiting = link;
    openWaiting();
  }

  device.onLink(receive);
  reminders.onOpen(receive);
  return { openWaiting, openLaunchLink: () => void device.launchLink().then(receive) };
}
