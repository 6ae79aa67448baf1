import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ImageURISource } from 'react-native';
import { serverUrl } from '../helpers/links';
import { useAppSelector } from './useStore';

/** A browser sends no headers for a picture, so it is fetched first. */
export function usePrivatePicture(
  path: string,
  onError: () => void,
): ImageURISource | undefined {
  const token = useAppSelector((state) => state.session.token);
  const [source, setSource] = useState<ImageURISource>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!token) return;
    const loading = new AbortController();
    let uri = '';
    axios
      .get<Blob>(serverUrl(path), {
        headers: { Authorization: `Bearer ${token}` },
        responseType: 'blob',
        signal: loading.signal,
      })
      .then(({ data }) => {
        uri = URL.createObjectURL(data);
        setSource({ uri });
      })
      .catch(() => loading.signal.aborted || fail());
    return () => {
      loading.abort();
      URL.revokeObjectURL(uri);
    };
  }, [path, token]);

  return source;
}
