import {
  CommonActions,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigationAction,
  type NavigationContainerRefWithCurrent,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useUser } from '../hooks/useSession';
import { useAppDispatch } from '../hooks/useStore';
import { welcomeSeen } from '../reducers/session.reducer';
import type { AppThunk } from '../reducers/store';
import { mayOpen } from './access';
import { SCREENS } from './areas';
import { createLinking, type Destination } from './linking';
import type { StackParams } from './params';

type Navigation = NavigationContainerRefWithCurrent<StackParams>;

interface ContainerProps {
  ref: Navigation;
  linking: LinkingOptions<StackParams>;
  onUnhandledAction(action: NavigationAction): void;
  onStateChange(state: NavigationState | undefined): void;
}

function createDetour(
  navigation: Navigation,
): AppThunk<{ props: ContainerProps; resume(): void }> {
  return (dispatch, getState) => {
    let waiting: Destination | null = null;
    const isVisitor = (): boolean => getState().session.user === null;

    function holdsBack(destination: Destination): boolean {
      const screen = SCREENS.find(({ name }) => name === destination.name);
      if (!isVisitor() || !screen || mayOpen(null, screen.access)) return false;
      waiting = destination;
      return true;
    }

    return {
      resume() {
        if (waiting)
          navigation.dispatch(
            CommonActions.navigate(waiting.name, waiting.params),
          );
        waiting = null;
      },
      props: {
        ref: navigation,
        linking: createLinking({
          holdsBack,
          opensOnWelcome: () => !getState().session.hasSeenWelcome,
        }),
        onUnhandledAction({ payload }) {
          if (payload && holdsBack(payload as Destination))
            navigation.navigate('Welcome');
        },
        onStateChange(state) {
          if (
            !isVisitor() ||
            state?.routes.some(({ name }) => name === 'Welcome')
          )
            return;
          waiting = null;
          if (!getState().session.hasSeenWelcome) dispatch(welcomeSeen());
        },
      },
    };
  };
}

/**
 * Takes a visitor who heads for a private screen, by a tap or a link, through
 * Welcome and then on to it. Gives the navigation container its props.
 */
export function useSignInDetour(): ContainerProps {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<StackParams>();
  const [detour] = useState(() => dispatch(createDetour(navigation)));
  const isSignedIn = useUser() !== null;

  useEffect(() => {
    if (isSignedIn) detour.resume();
  }, [detour, isSignedIn]);

  return detour.props;
}
