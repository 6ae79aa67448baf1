import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { appendFile } from '../helpers/appendFile';
import { SERVER_ADDRESS } from '../helpers/serverAddress';
import type {
  HttpReply,
  HttpTransport,
  LocalFile,
} from '../services/HttpTransport';

const client = axios.create({ baseURL: SERVER_ADDRESS, validateStatus: null });

// Left alone, NetInfo tests the connection against an outside host.
NetInfo.configure({
  useNativeReachability: false,
  reachabilityUrl: `${SERVER_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
});

async function formDataOf(
  parts: Record<string, string | LocalFile>,
): Promise<FormData> {
  const form = new FormData();
  for (const [field, part] of Object.entries(parts)) {
    if (typeof part === 'string') form.append(field, part);
    else await appendFile(form, field, part);
  }
  return form;
}

export const httpClient: HttpTransport = {
  async send({
    path,
    query,
    body,
    form,
    headers,
    onProgress,
    wantsText,
    ...options
  }) {
    const reply = await client.request({
      ...options,
      url: path,
      params: query,
      // Without it axios labels a form as URL-encoded, which Android refuses to send.
      headers: form
        ? { ...headers, 'Content-Type': 'multipart/form-data' }
        : headers,
      data: form ? await formDataOf(form) : body,
      transformResponse: wantsText
        ? (text: string, _headers, status) =>
            status === 200 ? text : JSON.parse(text)
        : undefined,
      onUploadProgress:
        onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    return {
      status: reply.status,
      headers: reply.headers as HttpReply['headers'],
      body: reply.data,
    };
  },

  watchReachability: (listener) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (typeof isInternetReachable === 'boolean')
        listener(isInternetReachable);
    }),
};
