import { fillPath } from '@arengo/contract/core';
import {
  StackActions,
  useLinkBuilder,
  useNavigation,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch } from '../../hooks/useStore';
import type { Destination } from '../../navigations/linking';
import { INBOX, kindOf } from '../../notices/kinds';
import { markRead } from '../../notices/markRead';
import type { MessageData } from '../../services/PushService';

/** Marks a notice as read and follows its link, which takes a visitor through sign-in. */
export function useOpenNotice(
  from: 'inbox' | 'outside',
): (data: MessageData) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();

  return (data) => {
    const { opens, needsInbox } = kindOf(data);
    const path = needsInbox && from === 'outside' ? INBOX : opens;
    const action = buildAction(`/${fillPath(path, data)}`);
    const { name, params } = (action as { payload: Destination }).payload;
    const top = navigation.getState()?.routes.at(-1);
    // Navigating would hand the open screen, and what is typed in it, to another record.
    const isSibling =
      name !== 'Tabs' &&
      name === top?.name &&
      !shallowEqual(params, top.params ?? {});
    navigation.dispatch(isSibling ? StackActions.push(name, params) : action);
    void dispatch(markRead(data));
  };
}
