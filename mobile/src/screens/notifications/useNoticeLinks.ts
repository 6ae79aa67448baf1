import { fillPath } from '@arengo/contract/core';
import {
  CommonActions,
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

interface NoticeLinks {
  /** Marks the notice as read and goes to its screen. A visitor passes through sign-in. */
  open(data: MessageData): void;
  /** Whether its screen is the top one. */
  isOpen(data: MessageData): boolean;
}

export function useNoticeLinks(from: 'inbox' | 'outside'): NoticeLinks {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();

  function destinationOf(data: MessageData): Destination {
    const { opens, needsInbox } = kindOf(data);
    const path = needsInbox && from === 'outside' ? INBOX : opens;
    return (buildAction(`/${fillPath(path, data)}`) as { payload: Destination })
      .payload;
  }

  function isTop({ name, params }: Destination): boolean {
    const top = navigation.getState()?.routes.at(-1);
    return name === top?.name && shallowEqual(params, top.params ?? {});
  }

  return {
    isOpen: (data) => isTop(destinationOf(data)),
    open(data) {
      const { name, params } = destinationOf(data);
      navigation.dispatch(
        ['Tabs', 'Welcome'].includes(name) || isTop({ name, params })
          ? CommonActions.navigate(name, params, { pop: true })
          : // Navigating would hand an open screen, and what is typed in it, to another record.
            StackActions.push(name, params),
      );
      void dispatch(markRead(data));
    },
  };
}
