import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { SnackbarHost } from '../components/Snackbar';
import { navigationRoot } from '../navigation/navigation-ref';
import { SignedInContext, useSessionState } from '../services/session/use-session';
import { useLook } from '../theme';
import { SCREENS } from './screens';
import { UnreadableStore } from './UnreadableStore';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { scheme, colors } = useLook();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.action } };
  }, [scheme, colors]);
}

export function RootStack({ onReady }: { onReady(): void }) {
  const { direction } = useLook();
  const theme = useNavigationTheme();
  const session = useSessionState();

  if (session.status === 'starting') return null;
  if (session.status === 'unreadable') return <UnreadableStore />;

  const signedIn = session.status === 'signedIn' ? session : null;
  const audience = signedIn && (signedIn.user.role === 'patient' ? 'patient' : 'member');
  return (
    // The key drops every screen, and any Undo still on offer, when the person changes.
    <SignedInContext key={signedIn?.user.id} value={signedIn}>
      <SnackbarHost>
        <NavigationContainer
          ref={navigationRoot}
          theme={theme}
          direction={direction}
          documentTitle={{ enabled: false }}
          onReady={onReady}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(SCREENS[audience ?? 'visitor']).map(([name, screen]) => (
              <Stack.Screen key={name} name={name} component={screen as ComponentType} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SnackbarHost>
    </SignedInContext>
  );
}
