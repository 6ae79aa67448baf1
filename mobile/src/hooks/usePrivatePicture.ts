import type { ImageURISource } from 'react-native';
import { serverUrl } from '../helpers/links';
import { useAppSelector } from './useStore';

/** An Image's source for a route that needs the session. `onError` is for failures that the Image won't see. */
export function usePrivatePicture(
  path: string,
  _onError: () => void,
): ImageURISource | ImageURISource[] | undefined {
  const token = useAppSelector((state) => state.session.token);
  if (!token) return undefined;
  // Android sends the headers only of a source that is in a list.
  return [
    { uri: serverUrl(path), headers: { Authorization: `Bearer ${token}` } },
  ];
}
