import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { awaitedCode } from '../../../helpers/awaitedCode';

/** At launch, takes someone who had left to fetch a code back to where it goes. */
export function ResumeCodeEntry(): null {
  const navigation = useNavigation();
  useEffect(() => {
    awaitedCode
      .recall()
      .then((awaited) => awaited && navigation.navigate('EnterCode'))
      .catch(console.warn);
  }, [navigation]);
  return null;
}
