import { useNavigation } from '@react-navigation/native';
import { useUser } from './useSession';

/** Runs the action for a signed-in person. A visitor gets Welcome, which closes again at sign-in. */
export function useRequireAccount(): <Result>(
  action: () => Result,
) => Result | void {
  const navigation = useNavigation();
  const user = useUser();
  return (action) => (user ? action() : navigation.navigate('Welcome'));
}
